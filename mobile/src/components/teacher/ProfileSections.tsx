import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TeacherDetail } from '@/api/generated';
import { Artwork } from '@/components/ui/Artwork';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { SUBJECT_ARTWORK } from '@/constants/subjects';
import { RADIUS, SPACING } from '@/constants/theme';
import type { LessonChoice } from '@/navigation/types';

import { AboutSection } from './AboutSection';
import { HistorySection } from './HistorySection';
import { HourlyPrice } from './HourlyPrice';
import { TimetableSection } from './TimetableSection';
import { WorkSamples } from './WorkSamples';

interface ProfileSectionsProps {
  teacher: TeacherDetail;
  choice: LessonChoice;
}

export function ProfileSections({ teacher, choice }: ProfileSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { portfolio, subjects, teachingHistory } = teacher;
  return (
    <>
      <AboutSection teacher={teacher} />
      <TimetableSection teacher={teacher} choice={choice} />
      {portfolio.length > 0 && <WorkSamples teacher={teacher} />}

      <SectionHeader title={t('teacher.profile.subjects')} />
      {subjects.map(({ id, subject, pricePerHourSatang }) => (
        <ListRow
          key={id}
          title={t(`common.subjects.${subject}`)}
          leading={<Artwork name={SUBJECT_ARTWORK[subject]} size={32} />}
          trailing={<HourlyPrice amountSatang={pricePerHourSatang} />}
        />
      ))}

      {teachingHistory.length > 0 && <HistorySection entries={teachingHistory} />}
    </>
  );
}

export function ProfileSectionsSkeleton(): ReactElement {
  return (
    <Column gap="xl" style={styles.skeleton}>
      <SkeletonBlock width="20%" />
      <Column gap="md">
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </Column>
      <SkeletonBlock width="30%" />
      <SkeletonBlock height={112} borderRadius={RADIUS.md} />
    </Column>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: SPACING.xl },
});
