import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

const STEPS = ['save', 'scan', 'return'] as const;

export function PaymentSteps(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md">
      {STEPS.map((step, index) => (
        <Row key={step} gap="md" accessible>
          <View style={styles.number}>
            <Text variant="captionStrong" color="accentText" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.instruction}>{t(`payment.steps.${step}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentContainer,
  },
  instruction: { flex: 1 },
}));
