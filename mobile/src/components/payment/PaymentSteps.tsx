import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface PaymentStepsProps {
  /** False when staff confirm each transfer. */
  isAutomatic: boolean;
  /** One sentence in place of the list. */
  isCompact: boolean;
}

export function PaymentSteps({ isAutomatic, isCompact }: PaymentStepsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lastStep = isAutomatic ? 'return' : 'claim';
  if (isCompact) {
    return (
      <Text variant="caption" color="textSecondary" isCentered>
        {t(`payment.shortSteps.${lastStep}`)}
      </Text>
    );
  }

  const steps = ['save', 'scan', lastStep] as const;
  return (
    <Column gap="md">
      {steps.map((step, index) => (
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
