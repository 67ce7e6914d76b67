import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LearnerLevel, LearnerProfileItem } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LEARNER_LEVELS, MAX_NICKNAME_LENGTH, MIN_BIRTH_YEAR } from '@/constants/learnerProfiles';
import {
  useDeleteLearnerProfileMutation,
  useSaveLearnerProfileMutation,
} from '@/hooks/learners/useLearnerProfiles';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { requestConfirmation } from '@/store/confirmation';
import { getBangkokWallTime } from '@/utils/dates';
import { parseYear } from '@/utils/teachingHistory';

interface LearnerProfileSheetProps {
  /** Omitted for a new learner. */
  profile?: LearnerProfileItem;
  onSaved?: (profile: LearnerProfileItem) => void;
  onClose: () => void;
}

interface ProfileFormValues {
  name: string;
  birthYear: string;
  level: LearnerLevel;
}

interface LevelChipsProps {
  value: LearnerLevel;
  onChange: (level: LearnerLevel) => void;
}

const EXAMPLE_AGE = 8;

function LevelChips({ value, onChange }: LevelChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionLabel text={t('learners.level')} />
      <Row gap="sm" isWrapping>
        {LEARNER_LEVELS.map((level) => (
          <Chip
            key={level}
            role="radio"
            label={t(`learners.levels.${level}`)}
            isSelected={level === value}
            onPress={() => onChange(level)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function LearnerProfileSheet({
  profile,
  onSaved,
  onClose,
}: LearnerProfileSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatYear, getDisplayName } = useFormatters();
  const currentYear = getBangkokWallTime(useNow()).year();
  const saveMutation = useSaveLearnerProfileMutation(profile?.id);
  const deleteMutation = useDeleteLearnerProfileMutation();
  const { control, handleSubmit, formState } = useForm<ProfileFormValues>({
    defaultValues: profile
      ? { name: profile.name, birthYear: formatYear(profile.birthYear), level: profile.level }
      : { name: '', birthYear: '', level: 'beginner' },
  });

  function validateBirthYear(input: string): string | undefined {
    if (parseYear(input, currentYear, MIN_BIRTH_YEAR) !== null) return undefined;
    return t('application.history.invalidYear', {
      min: formatYear(MIN_BIRTH_YEAR),
      max: formatYear(currentYear),
    });
  }

  function saveProfile(values: ProfileFormValues): void {
    const birthYear = parseYear(values.birthYear, currentYear, MIN_BIRTH_YEAR);
    if (birthYear === null) throw new Error(`birthYear=${values.birthYear} is invalid`);
    const body = { name: values.name.trim(), birthYear, level: values.level };
    saveMutation.mutate(body, {
      onSuccess(savedProfile) {
        onSaved?.(savedProfile);
        onClose();
      },
    });
  }

  function confirmRemoval(removedProfile: LearnerProfileItem): void {
    requestConfirmation({
      title: t('learners.removeTitle', { name: getDisplayName(removedProfile) }),
      message: t('learners.removeMessage'),
      confirmLabel: t('learners.confirmRemoval'),
      isDestructive: true,
      onConfirm: () => deleteMutation.mutate(removedProfile.id, { onSuccess: onClose }),
    });
  }

  const footer = (
    <ButtonRow>
      {profile && (
        <Button
          variant="danger"
          label={t('common.actions.remove')}
          requiresNetwork
          isLoading={deleteMutation.isPending}
          onPress={() => confirmRemoval(profile)}
        />
      )}
      <Button
        label={t('common.actions.save')}
        requiresNetwork
        isLoading={saveMutation.isPending}
        onPress={handleSubmit(saveProfile)}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      title={profile ? getDisplayName(profile) : t('learners.add')}
      hasUnsavedChanges={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <Column gap="lg">
        <ErrorNotice error={saveMutation.error ?? deleteMutation.error} />
        <FormTextField
          control={control}
          name="name"
          label={t('learners.nickname')}
          placeholder={t('learners.nicknamePlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          characterLimit={MAX_NICKNAME_LENGTH}
          rules={{ validate: (name) => name.trim() !== '' || t('learners.nicknameRequired') }}
        />
        <FormTextField
          control={control}
          name="birthYear"
          label={t('learners.birthYear')}
          placeholder={t('learners.birthYearPlaceholder', {
            year: formatYear(currentYear - EXAMPLE_AGE),
          })}
          inputMode="numeric"
          rules={{ validate: validateBirthYear }}
        />
        <Controller
          control={control}
          name="level"
          render={({ field }) => <LevelChips value={field.value} onChange={field.onChange} />}
        />
        <Text variant="caption" color="textSecondary">
          {t('learners.privacy')}
        </Text>
      </Column>
    </Sheet>
  );
}
