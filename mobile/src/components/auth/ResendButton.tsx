import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useRemainingSeconds } from '@/hooks/ui/useRemainingSeconds';
import { formatMinutesAndSeconds } from '@/utils/numberFormatters';

interface ResendButtonProps {
  resendAt: number;
  isLoading: boolean;
  onPress: () => void;
}

/** A countdown until `resendAt`, and then the button. */
export function ResendButton({ resendAt, isLoading, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(resendAt);

  if (remainingSeconds > 0) {
    return (
      <Row gap="sm" style={styles.countdown}>
        <Icon name="time-outline" size={19} color="textSecondary" />
        <Text color="textSecondary" style={styles.countdownText}>
          {t('auth.verify.resendIn', { time: formatMinutesAndSeconds(remainingSeconds) })}
        </Text>
      </Row>
    );
  }
  return (
    <Button
      variant="link"
      icon="refresh"
      label={t('auth.verify.resend')}
      isLoading={isLoading}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE },
  countdownText: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  button: { alignSelf: 'flex-start' },
});
