import type { PropsWithChildren, ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { ReasonInput } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import type { StaffMutation } from '@/hooks/admin/useAdminMutations';
import { showSnackbar } from '@/store/snackbar';

import { ReasonField } from './ReasonField';

interface ReasonSheetProps extends PropsWithChildren {
  title: string;
  confirmLabel: string;
  successMessage: string;
  isDestructive?: boolean;
  audience?: 'staff' | 'payee' | 'payer' | 'owner';
  mutation: StaffMutation<ReasonInput>;
  onClose: () => void;
}

/** Confirms a staff action and asks for its reason. `children` state the consequences. */
export function ReasonSheet({
  title,
  confirmLabel,
  successMessage,
  isDestructive,
  audience = 'staff',
  mutation,
  onClose,
  children,
}: ReasonSheetProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({ defaultValues: { reason: '' } });

  function handleSuccess(): void {
    showSnackbar(successMessage);
    onClose();
  }

  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        requiresNetwork
        isLoading={mutation.isPending}
        onPress={handleSubmit((body) => mutation.mutate(body, { onSuccess: handleSuccess }))}
      />
    </>
  );

  return (
    <Sheet title={title} footer={footer} hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <Column gap="lg">
        {children}
        <ReasonField control={control} name="reason" audience={audience} />
      </Column>
    </Sheet>
  );
}
