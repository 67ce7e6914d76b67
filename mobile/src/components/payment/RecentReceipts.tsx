import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { useReceiptsQuery } from '@/hooks/money/useReceipts';

import { ReceiptRow } from './ReceiptRow';

const VISIBLE_COUNT = 3;

/** The latest QR and cash payments. After a failure it still leads to the list, which can retry. */
export function RecentReceipts(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: receipts = [], error } = useReceiptsQuery();
  if (receipts.length === 0 && !error) return null;

  return (
    <Column>
      <SectionHeader title={t('payment.receipts.title')} />
      {receipts.slice(0, VISIBLE_COUNT).map((receipt) => (
        <ReceiptRow key={receipt.id} receipt={receipt} />
      ))}
      {(receipts.length > VISIBLE_COUNT || error) && (
        <Button
          variant="link"
          label={t('payment.receipts.showAll')}
          isCompact
          onPress={() => navigation.navigate('Receipts')}
        />
      )}
    </Column>
  );
}
