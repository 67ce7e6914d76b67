import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { type ColorName, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

export type StepState = 'done' | 'current' | 'failed' | 'future';

export interface Step {
  label: string;
  state: StepState;
  time?: string;
}

const STEP_ICONS: Record<StepState, { name: IconName; color: ColorName }> = {
  done: { name: 'checkmark-circle', color: 'accentText' },
  current: { name: 'radio-button-on', color: 'accentText' },
  failed: { name: 'close-circle', color: 'error' },
  future: { name: 'ellipse-outline', color: 'outline' },
};

export function TimelineStep({ step, nextStep }: { step: Step; nextStep?: Step }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, state, time } = step;
  const isFuture = state === 'future';
  return (
    <Row
      accessible
      role="listitem"
      aria-label={isFuture ? t('booking.timeline.futureStep', { step: label }) : undefined}
      gap="md"
      style={styles.step}
    >
      <Column style={styles.track}>
        <Icon {...STEP_ICONS[state]} size={21} />
        {nextStep && (
          <View style={[styles.line, nextStep.state === 'future' && styles.futureLine]} />
        )}
      </Column>
      <Row isFlexible isWrapping style={styles.texts}>
        <Text
          variant={state === 'current' ? 'bodyStrong' : 'body'}
          color={isFuture ? 'textSecondary' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
        {time ? (
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        ) : null}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { alignItems: 'stretch', minHeight: 30 },
  track: { alignItems: 'center' },
  // The negative margin closes the gap that the icon's own padding leaves.
  line: { flex: 1, width: 2, marginVertical: -2, backgroundColor: colors.accentText },
  futureLine: { backgroundColor: colors.divider },
  texts: { alignItems: 'flex-start', justifyContent: 'space-between', columnGap: SPACING.md },
  label: { flexShrink: 1 },
}));
