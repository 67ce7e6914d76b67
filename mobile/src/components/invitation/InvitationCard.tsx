import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { TeacherDetail } from '@/api/generated';
import { RatingText } from '@/components/teacher/RatingText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useColors } from '@/hooks/ui/useTheme';
import { formatSubjects } from '@/utils/teachers';

interface InvitationCardProps {
  teacher: TeacherDetail;
  url: string;
}

const QR_SIZE = 240;
// Scanners need a white margin of four modules.
const QUIET_ZONE_SIZE = 28;

export function InvitationCard({ teacher, url }: InvitationCardProps): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const colors = useColors();
  return (
    <Card variant="tinted" style={styles.card}>
      <Avatar user={teacher} size={72} />
      <Row gap="xs">
        <Text variant="title" isCentered style={styles.wrappingText}>
          {getDisplayName(teacher)}
        </Text>
        {teacher.isIdChecked && <Icon name="checkmark-circle" color="accentText" />}
      </Row>
      <Row isWrapping style={styles.details}>
        <Text color="textSecondary" isCentered style={styles.wrappingText}>
          {formatSubjects(teacher, t)}
        </Text>
        <RatingText ratingAvg={teacher.ratingAvg} ratingCount={teacher.ratingCount} />
      </Row>
      <View accessible role="img" aria-label={t('teacher.invitation.qrLabel')} style={styles.qr}>
        <QRCode
          value={url}
          size={QR_SIZE}
          quietZone={QUIET_ZONE_SIZE}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
        />
      </View>
      <Text variant="bodyStrong" isCentered>
        {t('teacher.invitation.scan')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.gutter,
    borderRadius: RADIUS.sheet,
  },
  details: { justifyContent: 'center', columnGap: SPACING.sm },
  wrappingText: { flexShrink: 1 },
  qr: { marginVertical: SPACING.sm, overflow: 'hidden', borderRadius: RADIUS.lg },
});
