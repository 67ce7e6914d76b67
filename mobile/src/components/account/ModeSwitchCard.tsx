import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArtworkName } from '@/constants/artwork';
import { type AppMode, useAppMode } from '@/hooks/account/useAppMode';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { setPrefersLearning } from '@/store/appMode';
import { showSnackbar } from '@/store/snackbar';

import { FeatureCard } from './FeatureCard';

const MODE_ARTWORK: Record<AppMode, ArtworkName> = {
  learning: 'guitar',
  teaching: 'saxophone',
  staff: 'shield',
};

/** Switches a teacher or a member of staff between their own tabs and the learner's. */
export function ModeSwitchCard(): ReactElement {
  const { t } = useTranslation();
  const roleMode = useCurrentUser().role === 'admin' ? 'staff' : 'teaching';
  const targetMode = useAppMode() === 'learning' ? roleMode : 'learning';

  function handlePress(): void {
    setPrefersLearning(targetMode === 'learning');
    showSnackbar(t(`account.modes.${targetMode}.switched`));
  }

  return (
    <FeatureCard
      title={t(`account.modes.${targetMode}.title`)}
      subtitle={t(`account.modes.${targetMode}.subtitle`)}
      artwork={MODE_ARTWORK[targetMode]}
      onPress={handlePress}
    />
  );
}
