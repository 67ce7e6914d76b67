import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReceiptView } from '@/api/generated';
import { DocumentLineRow } from '@/components/payment/DocumentLineRow';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AmountCard, AmountCardSkeleton } from '@/components/wallet/AmountCard';
import { useSharePdfMutation } from '@/hooks/media/useSharePdf';
import { useReceiptQuery } from '@/hooks/money/useReceipts';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { ScreenProps } from '@/navigation/types';
import { buildReceiptDocument } from '@/utils/receipts';

function ReceiptContent({ receipt }: { receipt: ReceiptView }): ReactElement {
  const { t } = useTranslation();
  const shareMutation = useSharePdfMutation();
  const document = buildReceiptDocument(receipt, t, useFormatters());

  return (
    <>
      <ScrollContent gap="md">
        <AmountCard label={document.title} amountSatang={receipt.amountSatang}>
          <Text variant="caption" color="onDarkSecondary">
            {document.subtitle}
          </Text>
        </AmountCard>
        {document.sections.map(({ title = '', lines }) => (
          <Column key={title}>
            {title !== '' && <SectionHeader title={title} />}
            {lines.map((line, index) => (
              <DocumentLineRow key={index} {...line} />
            ))}
          </Column>
        ))}
        <Text variant="caption" color="textSecondary">
          {document.footnote}
        </Text>
      </ScrollContent>
      <Footer>
        <Button
          icon="share-outline"
          label={t('payment.receipt.share')}
          isLoading={shareMutation.isPending}
          onPress={() => shareMutation.mutate({ name: `jangwa-${receipt.number}.pdf`, document })}
        />
      </Footer>
    </>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const receiptQuery = useReceiptQuery(route.params.receiptId);
  return (
    <Screen>
      <Header title={t('payment.receipt.title')} />
      <QueryContent query={receiptQuery} skeleton={<AmountCardSkeleton />}>
        {(receipt) => <ReceiptContent receipt={receipt} />}
      </QueryContent>
    </Screen>
  );
}
