import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';

export const STAR_COUNTS = [1, 2, 3, 4, 5] as const;

export function Stars({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('review.stars', { count: value })}>
      {STAR_COUNTS.map((count) => (
        <Icon key={count} name="star" size={14} color={count <= value ? 'star' : 'outline'} />
      ))}
    </Row>
  );
}
