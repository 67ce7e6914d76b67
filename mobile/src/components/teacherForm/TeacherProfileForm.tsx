import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { OwnTeacherProfile, PaymentMethod } from '@/api/generated';
import { UnsentChangesCard } from '@/components/application/UnsentChangesCard';
import { AvatarEditor } from '@/components/media/AvatarEditor';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useUpdateTeacherProfileMutation } from '@/hooks/teaching/useOwnTeacherProfile';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { clearApplicationDraft, useUnsentValues } from '@/store/applicationDraft';
import { showSnackbar } from '@/store/snackbar';
import { buildFormValues, buildProfileInput, type TeacherFormValues } from '@/utils/teacherForm';

import { AboutFields } from './AboutFields';
import { FormErrorNotice } from './FormErrorNotice';
import { OfferFields } from './OfferFields';

interface TeacherProfileFormProps {
  profile: OwnTeacherProfile;
  offeredMethods: PaymentMethod[];
  /** Fills the form with the application's unsent answers. */
  appliesDraft: boolean;
  onApplyDraft: () => void;
}

export function TeacherProfileForm({
  profile,
  offeredMethods,
  appliesDraft,
  onApplyDraft,
}: TeacherProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const updateMutation = useUpdateTeacherProfileMutation();
  const unsentValues = useUnsentValues(profile);
  const draftValues = appliesDraft ? unsentValues : null;
  // A refetch replaces the values from the offline cache, except those that the user has edited.
  const form = useForm({
    values: draftValues ?? buildFormValues(profile),
    resetOptions: { keepDirtyValues: true },
  });
  const isDirty = form.formState.isDirty || draftValues !== null;
  useDiscardGuard(isDirty);

  function saveProfile(values: TeacherFormValues): void {
    updateMutation.mutate(buildProfileInput(values), {
      onSuccess(savedProfile) {
        clearApplicationDraft();
        form.reset(buildFormValues(savedProfile), { keepDirtyValues: false });
        showSnackbar(t('application.editor.saved'));
      },
    });
  }

  return (
    <FormProvider {...form}>
      <ScrollContent>
        {unsentValues && !appliesDraft && (
          <UnsentChangesCard target="profile" onReview={onApplyDraft} />
        )}
        <AvatarEditor />
        <ListRow
          icon="images-outline"
          title={t('application.portfolio.title')}
          value={String(profile.portfolio.length)}
          onPress={() => navigation.navigate('PortfolioEditor')}
        />
        <ListRow
          icon="eye-outline"
          title={t('application.editor.preview')}
          onPress={() => navigation.navigate('TeacherProfile', { teacherId: user.id })}
        />
        <OfferFields offeredMethods={offeredMethods} />
        <AboutFields />
      </ScrollContent>
      <Footer>
        <FormErrorNotice />
        <ErrorNotice error={updateMutation.error} />
        <Button
          label={t('common.actions.save')}
          requiresNetwork
          disabled={!isDirty}
          isLoading={updateMutation.isPending}
          onPress={form.handleSubmit(saveProfile)}
        />
      </Footer>
    </FormProvider>
  );
}
