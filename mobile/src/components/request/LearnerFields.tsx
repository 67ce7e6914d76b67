import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LearnerChip } from '@/components/learners/LearnerChip';
import { LearnerProfileSheet } from '@/components/learners/LearnerProfileSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { MAX_LEARNER_PROFILE_COUNT } from '@/constants/learnerProfiles';
import { SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useLearnerProfilesQuery } from '@/hooks/learners/useLearnerProfiles';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import {
  countNamedLearners,
  LEARNER_COUNT_RANGE,
  toggleProfile,
  toggleSelf,
} from '@/utils/learnerSelection';

import type { RequestFieldProps } from './types';

function LearnerChips({ draft, onChange }: RequestFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatLearners } = useFormatters();
  const user = useCurrentUser();
  const now = useNow();
  const profiles = useLearnerProfilesQuery().data ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // A profile that another phone has removed leaves the draft at the next choice.
  const learnerProfileIds = profiles
    .map(({ id }) => id)
    .filter((id) => draft.learnerProfileIds.includes(id));
  const removedCount = draft.learnerProfileIds.length - learnerProfileIds.length;
  const selection = {
    ...draft,
    learnerProfileIds,
    learnerCount: draft.learnerCount - removedCount,
  };
  const isFull = countNamedLearners(selection) >= LEARNER_COUNT_RANGE.max;
  const addProps = {
    icon: 'add',
    label: t('learners.add'),
    disabled: isFull || profiles.length >= MAX_LEARNER_PROFILE_COUNT,
    requiresNetwork: true,
    onPress: () => setIsSheetOpen(true),
  } as const;

  return (
    <Row gap="sm" isWrapping style={styles.chips}>
      <LearnerChip
        person={user}
        label={t('request.self')}
        isSelected={draft.includesSelf}
        disabled={isFull && !draft.includesSelf}
        onPress={() => onChange(toggleSelf(selection))}
      />
      {profiles.map((profile) => (
        <LearnerChip
          key={profile.id}
          person={profile}
          label={formatLearners([profile], now)}
          isSelected={learnerProfileIds.includes(profile.id)}
          disabled={isFull && !learnerProfileIds.includes(profile.id)}
          onPress={() => onChange(toggleProfile(selection, profile.id))}
        />
      ))}
      {profiles.length === 0 ? (
        <Button variant="secondary" isCompact {...addProps} />
      ) : (
        <IconButton variant="outlined" {...addProps} />
      )}
      {isSheetOpen && (
        <LearnerProfileSheet
          onSaved={({ id }) => onChange(toggleProfile(selection, id))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

export function LearnerFields(props: RequestFieldProps): ReactElement {
  const { draft, onChange } = props;
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('learners.title')} />
      <LearnerChips {...props} />
      <ListRow
        icon="people-outline"
        title={t('request.learners')}
        subtitle={t('request.learnersHint')}
        trailing={
          <Stepper
            label={t('request.learners')}
            min={countNamedLearners(draft)}
            max={LEARNER_COUNT_RANGE.max}
            value={draft.learnerCount}
            onChange={(learnerCount) => onChange({ learnerCount })}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginBottom: SPACING.sm },
});
