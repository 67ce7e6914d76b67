import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetTextField } from '@/components/ui/SheetTextField';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { MAX_CLOSING_REASON_LENGTH } from '@/utils/bookings';

interface ClosingReasonFieldProps {
  reader: { name: string };
  value: string;
  onChange: (reason: string) => void;
}

/** The optional reason of a cancellation or a decline. */
export function ClosingReasonField({
  reader,
  value,
  onChange,
}: ClosingReasonFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const limit = MAX_CLOSING_REASON_LENGTH;
  return (
    <SheetTextField
      label={t('booking.reason.label')}
      placeholder={t('booking.reason.placeholder')}
      hint={t('booking.reason.hint', { name: getFirstName(reader) })}
      error={value.length > limit ? t('common.tooLong', { limit }) : undefined}
      characterLimit={limit}
      returnKeyType="done"
      initialValue={value}
      onChangeText={onChange}
    />
  );
}
