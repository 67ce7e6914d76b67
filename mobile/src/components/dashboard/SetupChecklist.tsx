import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Chevron, Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useAvailabilityQuery } from '@/hooks/teaching/useAvailability';
import { useOwnTeacherProfileQuery } from '@/hooks/teaching/useOwnTeacherProfile';
import { useIsWindowNarrow } from '@/hooks/ui/useIsWindowNarrow';

interface SetupStep {
  name: 'hours' | 'photo' | 'portfolio';
  isDone: boolean;
  onPress: () => void;
}

function SetupStepRow({ name, onPress }: SetupStep): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsWindowNarrow();
  return (
    <Touchable onPress={onPress} style={styles.step}>
      <Icon name="ellipse-outline" size={24} color="accentText" />
      <Column isFlexible>
        <Text variant="bodyStrong">{t(`dashboard.setup.${name}.title`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`dashboard.setup.${name}.hint`)}
        </Text>
      </Column>
      {!isNarrow && <Chevron />}
    </Touchable>
  );
}

/** Lists the steps that are left, and renders nothing without any. */
export function SetupChecklist(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const availability = useAvailabilityQuery().data;
  const profile = useOwnTeacherProfileQuery().data;
  if (!availability || !profile) return null;

  const hasExtraHours = availability.exceptions.some(({ blocked }) => !blocked);
  const steps: SetupStep[] = [
    {
      name: 'hours',
      isDone: availability.rules.length > 0 || hasExtraHours,
      onPress: () => navigation.navigate('Tabs', { screen: 'Availability' }),
    },
    {
      name: 'photo',
      isDone: user.avatarUrl !== null,
      onPress: () => navigation.navigate('EditProfile'),
    },
    {
      name: 'portfolio',
      isDone: profile.portfolio.length > 0,
      onPress: () => navigation.navigate('PortfolioEditor'),
    },
  ];
  const openSteps = steps.filter((step) => !step.isDone);
  const doneCount = steps.length - openSteps.length;
  if (openSteps.length === 0) return null;

  return (
    <Card variant="tinted" style={styles.card}>
      <AdaptiveRow illustration={<Artwork name="celebration" size={44} />}>
        <Text role="heading" variant="heading">
          {t('dashboard.setup.title')}
        </Text>
        <Text variant="captionStrong" color="accentText">
          {t('dashboard.setup.progress', { done: doneCount, total: steps.length })}
        </Text>
      </AdaptiveRow>
      {openSteps.map((step) => (
        <SetupStepRow key={step.name} {...step} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
});
