import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { IdentifierKind, StaffUserDetail } from '@/api/generated';
import { IdentifierField } from '@/components/auth/IdentifierField';
import { Button } from '@/components/ui/Button';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { useReplaceIdentifierMutation } from '@/hooks/admin/useAdminMutations';
import { showSnackbar } from '@/store/snackbar';
import { formatIdentifier, parseIdentifier } from '@/utils/identifiers';

import { Consequence } from './Consequence';
import { ReasonField } from './ReasonField';

interface IdentifierReplacementSheetProps {
  user: StaffUserDetail;
  kind: IdentifierKind;
  onClose: () => void;
}

export function IdentifierReplacementSheet({
  user,
  kind,
  onClose,
}: IdentifierReplacementSheetProps): ReactElement {
  const { t } = useTranslation();
  const replaceMutation = useReplaceIdentifierMutation(user.id);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { typedText: '', reason: '' },
  });

  function sendReplacement(identifier: string, reason: string): void {
    replaceMutation.mutate(
      { identifier, reason },
      {
        onSuccess() {
          showSnackbar(t('admin.identifier.success', { identifier: formatIdentifier(identifier) }));
          onClose();
        },
      },
    );
  }

  const submitForm = handleSubmit(({ typedText, reason }) => {
    const result = parseIdentifier(typedText, kind);
    if ('error' in result) {
      setError('typedText', { message: t(`auth.signIn.problems.${result.error}`) });
    } else if (result.identifier === user[kind]) {
      setError('typedText', { message: t('account.security.unchanged') });
    } else {
      sendReplacement(result.identifier, reason);
    }
  });

  const footer = (
    <>
      <ErrorNotice error={replaceMutation.error} />
      <Button
        variant="danger"
        label={t('admin.identifier.confirm')}
        requiresNetwork
        isLoading={replaceMutation.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Sheet
      title={t(`account.security.${kind}.${user[kind] ? 'change' : 'add'}`)}
      footer={footer}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <Column gap="lg">
        <Notice tone="warning" icon="warning" message={t('admin.identifier.warning')} />
        <Consequence icon="log-out-outline" text={t('admin.identifier.signOut')} />
        <Consequence icon="wallet-outline" text={t('admin.identifier.safeguards')} />
        <IdentifierField
          control={control}
          name="typedText"
          kind={kind}
          rules={{ required: t('admin.identifier.required') }}
        />
        <ReasonField control={control} name="reason" audience="staff" />
      </Column>
    </Sheet>
  );
}
