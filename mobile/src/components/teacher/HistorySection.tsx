import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TranslatedHistoryEntry } from '@/api/generated';
import { TranslationBadge } from '@/components/translation/TranslationBadge';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { useTranslatedTexts } from '@/hooks/ui/useTranslatedTexts';

import { TeachingHistoryRows } from './TeachingHistoryRows';

export function HistorySection({ entries }: { entries: TranslatedHistoryEntry[] }): ReactElement {
  const { t } = useTranslation();
  const texts = useTranslatedTexts(
    entries.flatMap((entry) => [entry.titleTranslation, entry.organizationTranslation]),
  );
  const shownEntries = entries.map((entry) => ({
    ...entry,
    title: texts.getShownText(entry.title, entry.titleTranslation),
    organization: texts.getShownText(entry.organization, entry.organizationTranslation),
  }));

  return (
    <Column gap="sm">
      <Column>
        <SectionHeader title={t('teacher.profile.history')} />
        <TeachingHistoryRows entries={shownEntries} />
      </Column>
      <TranslationBadge texts={texts} />
    </Column>
  );
}
