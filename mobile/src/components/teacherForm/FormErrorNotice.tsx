import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

/** Explains a refused submit, since the invalid fields may be scrolled out of view. */
export function FormErrorNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = Object.keys(useFormState().errors).length;
  if (count === 0) return null;

  return (
    <Notice tone="error" icon="alert-circle" message={t('application.form.invalid', { count })} />
  );
}
