import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PortfolioItemView } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_CAPTION_LENGTH } from '@/constants/teacherProfile';
import {
  useDeletePortfolioItemMutation,
  useUpdateCaptionMutation,
} from '@/hooks/teaching/useOwnTeacherProfile';
import { requestConfirmation } from '@/store/confirmation';

interface PortfolioItemSheetProps {
  item: PortfolioItemView;
  onClose: () => void;
}

export function PortfolioItemSheet({ item, onClose }: PortfolioItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const captionMutation = useUpdateCaptionMutation(item.id);
  const deleteMutation = useDeletePortfolioItemMutation(item.id);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { caption: item.caption },
  });

  const saveCaption = handleSubmit(({ caption }) =>
    captionMutation.mutate(caption, { onSuccess: onClose }),
  );

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('application.portfolio.deleteTitle'),
      message: t('application.portfolio.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
      onConfirm: () => deleteMutation.mutate(undefined, { onSuccess: onClose }),
    });
  }

  const footer = (
    <>
      <ErrorNotice error={captionMutation.error ?? deleteMutation.error} />
      <ButtonRow>
        <Button
          variant="danger"
          label={t('common.actions.delete')}
          requiresNetwork
          isLoading={deleteMutation.isPending}
          onPress={confirmDeletion}
        />
        <Button
          label={t('common.actions.save')}
          requiresNetwork
          isLoading={captionMutation.isPending}
          onPress={saveCaption}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      title={t(`media.kinds.${item.media.kind}`)}
      hasUnsavedChanges={formState.isDirty}
      footer={footer}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="caption"
        label={t('application.portfolio.caption')}
        placeholder={t('application.portfolio.captionPlaceholder')}
        characterLimit={MAX_CAPTION_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={saveCaption}
      />
    </Sheet>
  );
}
