import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { Svg } from 'react-native-svg';

import type { TeacherDetail } from '@/api/generated';
import { RatingText } from '@/components/teacher/RatingText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useColors } from '@/hooks/useTheme';
import { formatSubjects } from '@/utils/teachers';

interface InvitationCardProps {
  teacher: TeacherDetail;
  url: string;
  svgRef: (svg: Svg | null) => void;
}

const QR_SIZE = 240;
// Scanners need a white margin of four modules, so it is drawn inside the image that is saved.
const QUIET_ZONE_SIZE = 28;

export function InvitationCard({ teacher, url, svgRef }: InvitationCardProps): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const colors = useColors();
  return (
    <Card variant="tinted" style={styles.card}>
      <Avatar user={teacher} size={72} />
      <Text variant="title" isCentered>
        {getDisplayName(teacher)}
      </Text>
      <Row isWrapping style={styles.details}>
        <Text color="textSecondary" isCentered style={styles.subjects}>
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
          getRef={svgRef}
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
  subjects: { flexShrink: 1 },
  qr: { marginVertical: SPACING.sm, overflow: 'hidden', borderRadius: RADIUS.lg },
});
