import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NameField } from '@/components/account/NameField';
import { NameReviewNotice } from '@/components/account/NameReviewNotice';
import { AvatarEditor } from '@/components/media/AvatarEditor';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { useUpdateAccountMutation } from '@/hooks/account/useAccount';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { ScreenProps } from '@/navigation/types';
import { showSnackbar } from '@/store/snackbar';
import { formatIdentifier } from '@/utils/identifiers';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const user = useCurrentUser();
  const { control, handleSubmit, formState } = useForm({
    values: { name: user.name },
    resetOptions: { keepDirtyValues: true },
  });
  const { disableGuard } = useDiscardGuard(formState.isDirty);
  const accountMutation = useUpdateAccountMutation();
  const identifier = user.phone ?? user.email;

  function handleSaved(): void {
    showSnackbar(t('account.profile.saved'));
    disableGuard();
    navigation.goBack();
  }

  const submitForm = handleSubmit(({ name }) =>
    accountMutation.mutate({ name }, { onSuccess: handleSaved }),
  );

  return (
    <Screen>
      <Header title={t('account.profile.title')} />
      <ScrollContent gap="xl">
        <AvatarEditor />
        <NameField control={control} />
        {user.role !== 'learner' && <NameReviewNotice />}
        {identifier !== null && (
          <Column>
            <SectionLabel text={t('account.profile.signInTitle')} role="heading" />
            <ListRow
              icon={user.phone ? 'call-outline' : 'mail-outline'}
              title={isolateText(formatIdentifier(identifier))}
              subtitle={t('account.profile.signInHint')}
              onPress={() => navigation.navigate('Security')}
            />
          </Column>
        )}
      </ScrollContent>
      <Footer>
        <ErrorNotice error={accountMutation.error} />
        <Button
          label={t('common.actions.save')}
          requiresNetwork
          isLoading={accountMutation.isPending}
          onPress={submitForm}
        />
      </Footer>
    </Screen>
  );
}
