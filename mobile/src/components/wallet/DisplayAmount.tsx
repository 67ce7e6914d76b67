import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsWindowNarrow } from '@/hooks/ui/useIsWindowNarrow';

interface DisplayAmountProps {
  amountSatang: number;
  color?: ColorName;
  isCentered?: boolean;
}

/** The main amount of a screen or sheet, whole and on one line at every text size. */
export function DisplayAmount({ amountSatang, ...textProps }: DisplayAmountProps): ReactElement {
  const { formatExactBaht } = useFormatters();
  const variant = useIsWindowNarrow() ? 'title' : 'display';
  return (
    <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit {...textProps}>
      {formatExactBaht(amountSatang)}
    </Text>
  );
}
