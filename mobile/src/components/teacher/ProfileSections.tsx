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

import { ExpandableText } from './ExpandableText';
import { HourlyPrice } from './HourlyPrice';
import { TeachingHistoryRows } from './TeachingHistoryRows';
import { WorkSamples } from './WorkSamples';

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
