import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickRequest } from '@/adapters/mediaPicker';
import type { MediaView, PaymentDetail } from '@/api/generated';
import { AttachmentRow } from '@/components/media/AttachmentRow';
import { UploadList } from '@/components/media/UploadList';
import { Button } from '@/components/ui/Button';
import { ErrorMessage, ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { KINDS_BY_PURPOSE } from '@/constants/media';
import { usePickFilesMutation } from '@/hooks/media/useMediaPicker';
import { useUploads } from '@/hooks/media/useUploads';
import { useClaimMutation } from '@/hooks/money/usePayment';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface ClaimSheetProps {
  payment: PaymentDetail;
  onClose: () => void;
}

const SLIP_REQUEST: PickRequest = {
  source: 'library',
  kinds: KINDS_BY_PURPOSE.payment_slip,
  maxCount: 1,
  hasSquareCrop: false,
};

/** "I have paid": asks staff to look for the transfer, with an optional slip. */
export function ClaimSheet({ payment, onClose }: ClaimSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatExactBaht, joinDetails } = useFormatters();
  const [slip, setSlip] = useState<MediaView | null>(null);
  const uploadQueue = useUploads({ purpose: 'payment_slip', onUploaded: setSlip });
  const pickMutation = usePickFilesMutation();
  const claimMutation = useClaimMutation(payment.id);
  const hasUnfinishedUpload = uploadQueue.uploads.length > 0;
  const hasSlip = slip !== null || hasUnfinishedUpload;

  function pickSlip(): void {
    pickMutation.mutate(SLIP_REQUEST, {
      onSuccess: ({ files }) => uploadQueue.startUploads(files),
    });
  }

  const footer = (
    <>
      <ErrorNotice error={claimMutation.error} />
      <Button
        label={t('payment.claim.submit')}
        requiresNetwork
        disabled={hasUnfinishedUpload}
        isLoading={claimMutation.isPending}
        onPress={() => claimMutation.mutate({ slipFileKey: slip?.fileKey }, { onSuccess: onClose })}
      />
    </>
  );

  return (
    <Sheet
      title={t('payment.claim.title')}
      subtitle={joinDetails(
        formatExactBaht(payment.amountSatang),
        t('payment.reference', { reference: payment.reference }),
      )}
      footer={footer}
      hasUnsavedChanges={hasSlip}
      onClose={onClose}
    >
      <Column gap="lg">
        <Text color="textSecondary">{t('payment.claim.explanation')}</Text>
        <ErrorMessage message={pickMutation.data?.errorMessages[0]} />
        <UploadList queue={uploadQueue} />
        {slip && <AttachmentRow media={slip} onRemove={() => setSlip(null)} />}
        {!hasSlip && (
          <Button
            variant="secondary"
            icon="image-outline"
            label={t('payment.claim.addSlip')}
            requiresNetwork
            isLoading={pickMutation.isPending}
            onPress={pickSlip}
          />
        )}
      </Column>
    </Sheet>
  );
}
