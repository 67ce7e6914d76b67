import type { ReactNode } from 'react';

import type { TeachingHistoryEntry } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function TeachingHistoryRows({ entries }: { entries: TeachingHistoryEntry[] }): ReactNode {
  const { describeHistoryEntry } = useFormatters();
  return entries.map((entry, index) => (
    <ListRow
      key={index}
      icon="school-outline"
      title={entry.title}
      subtitle={describeHistoryEntry(entry)}
    />
  ));
}
