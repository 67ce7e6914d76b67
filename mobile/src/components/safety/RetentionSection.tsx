import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionLabel';

const RETAINED_RECORDS = [
  { name: 'reports', icon: 'flag-outline' },
  { name: 'blocks', icon: 'key-outline' },
  { name: 'log', icon: 'reader-outline' },
] as const;

/** The safety records that outlive a deleted account. */
export function RetentionSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('safety.retention.title')} />
      {RETAINED_RECORDS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`safety.retention.${name}.title`)}
          subtitle={t(`safety.retention.${name}.message`)}
        />
      ))}
    </>
  );
}
