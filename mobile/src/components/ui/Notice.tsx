import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { RADIUS, SPACING, type Tone, TONES } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useColors } from '@/hooks/ui/useTheme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  tone: Tone;
  icon: IconName;
}

export function Notice({ message, tone, icon }: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="sm" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="control" color={foreground} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorMessage({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  return message ? <Notice message={message} tone="error" icon="alert-circle" /> : null;
}

/** Shows and announces a failed request. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactElement {
  const { t } = useTranslation();
  return <ErrorMessage message={error ? getErrorMessage(error, t) : undefined} />;
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.md },
  message: { flex: 1 },
});
