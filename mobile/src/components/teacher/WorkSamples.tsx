import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeacherDetail } from '@/api/generated';
import { MediaGallery } from '@/components/media/MediaGallery';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';

const COLLAPSED_SAMPLE_COUNT = 3;

export function WorkSamples({ teacher }: { teacher: TeacherDetail }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isOwnProfile = useCurrentUser().id === teacher.id;
  const items = teacher.portfolio.map((sample) => ({
    ...sample,
    workSampleId: isOwnProfile ? undefined : sample.id,
  }));
  const visibleCount = isExpanded ? items.length : COLLAPSED_SAMPLE_COUNT;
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
        action={visibleCount < items.length && expandButton}
      />
      <MediaGallery items={items} visibleCount={visibleCount} />
    </>
  );
}
