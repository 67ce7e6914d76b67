import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PortfolioItemView, TeacherDetail } from '@/api/generated';
import { MediaGallery } from '@/components/media/MediaGallery';
import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { SUBJECT_ARTWORK } from '@/constants/subjects';

import { ExpandableText } from './ExpandableText';
import { HourlyPrice } from './HourlyPrice';
import { TeachingHistoryRows } from './TeachingHistoryRows';

const COLLAPSED_SAMPLE_COUNT = 3;

function WorkSamples({ items }: { items: PortfolioItemView[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_SAMPLE_COUNT);
  const expandButton = (
    <Button
      variant="link"
      isCompact
      label={t('teacher.profile.allSamples', { total: items.length })}
      onPress={() => setIsExpanded(true)}
    />
  );
  return (
    <>
      <SectionHeader
        title={t('teacher.profile.workSamples')}
        action={visibleItems.length < items.length && expandButton}
      />
      <MediaGallery items={visibleItems} />
    </>
  );
}

export function ProfileSections({ teacher }: { teacher: TeacherDetail }): ReactElement {
  const { t } = useTranslation();
  const { bio, portfolio, subjects, teachingHistory } = teacher;
  return (
    <>
      <SectionHeader title={t('teacher.profile.about')} />
      <ExpandableText text={bio} />

      {portfolio.length > 0 && <WorkSamples items={portfolio} />}

      <SectionHeader title={t('teacher.profile.subjects')} />
      {subjects.map(({ id, subject, pricePerHourSatang }) => (
        <ListRow
          key={id}
          title={t(`common.subjects.${subject}`)}
          leading={<Artwork name={SUBJECT_ARTWORK[subject]} size={32} />}
          trailing={<HourlyPrice amountSatang={pricePerHourSatang} />}
        />
      ))}

      {teachingHistory.length > 0 && <SectionHeader title={t('teacher.profile.history')} />}
      <TeachingHistoryRows entries={teachingHistory} />
    </>
  );
}
