import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportedProfile, StaffReportDetail } from '@/api/generated';
import { MediaGallery } from '@/components/media/MediaGallery';
import { ContentCopyCard } from '@/components/safety/ContentCopyCard';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { UserText } from '@/components/ui/UserText';

interface ReportedProfileSectionProps {
  report: StaffReportDetail;
  profile: ReportedProfile;
}

export function ReportedProfileSection({
  report: { contentText, contentTranslation, contentMedia },
  profile: { bio, workSamples },
}: ReportedProfileSectionProps): ReactElement {
  const { t } = useTranslation();
  const hasCopy = contentText !== null || contentMedia !== null;
  return (
    <>
      {hasCopy && <SectionHeader title={t('admin.report.reportedProfile')} />}
      <ContentCopyCard text={contentText} translation={contentTranslation} media={contentMedia} />
      {bio !== null && bio !== contentText && (
        <>
          <SectionHeader title={t('admin.report.currentBio')} />
          <UserText selectable text={bio} />
        </>
      )}
      {workSamples.length > 0 && (
        <>
          <SectionHeader title={t('teacher.profile.workSamples')} />
          <MediaGallery items={workSamples} />
        </>
      )}
    </>
  );
}
