import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { Svg } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';

interface PromptPayCardProps {
  qrPayload: string;
  reference: string;
  size: number;
  svgRef: (svg: Svg | null) => void;
}

export const MAX_QR_SIZE = 256;
// Scanners need a white margin of four modules, so it is drawn inside the image that is saved.
const QUIET_ZONE_RATIO = 1 / 8;
// The scheme's mark is the same in every language.
const SCHEME_NAME = 'THAI QR PAYMENT · PromptPay';

export function PromptPayCard({
  qrPayload,
  reference,
  size,
  svgRef,
}: PromptPayCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.card}>
      <Text
        variant="captionStrong"
        color="onDark"
        isCentered
        allowFontScaling={false}
        style={styles.scheme}
      >
        {SCHEME_NAME}
      </Text>
      <View accessible role="img" aria-label={t('payment.qrLabel')} style={styles.qr}>
        <QRCode
          value={qrPayload}
          size={size}
          quietZone={size * QUIET_ZONE_RATIO}
          color={colors.qrForeground}
          backgroundColor={colors.qrBackground}
          getRef={svgRef}
        />
      </View>
      <Text variant="caption" color="qrForeground" isCentered selectable style={styles.reference}>
        {t('payment.reference', { reference })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.qrBackground,
  },
  scheme: { paddingVertical: 6, backgroundColor: colors.promptPay },
  qr: { alignSelf: 'center' },
  reference: { width: MAX_QR_SIZE, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
}));
