import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Availability } from '@/api/generated';
import { CoveredLessonsSheet } from '@/components/availability/CoveredLessonsSheet';
import { OverridesSection } from '@/components/availability/OverridesSection';
import { TimeOffButton } from '@/components/availability/TimeOffButton';
import { WeeklyHoursSection } from '@/components/availability/WeeklyHoursSection';
import { TabHeader } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import {
  type HoursChange,
  useAvailabilityEditor,
  useAvailabilityQuery,
} from '@/hooks/teaching/useAvailability';
import { WEEKDAYS } from '@/utils/weeklyHours';

function AvailabilitySkeleton(): ReactElement {
  return (
    <Column gap="xl" style={styles.skeleton}>
      <SkeletonBlock width="85%" />
      <SkeletonBlock width="25%" />
      {WEEKDAYS.map((weekday) => (
        <Row key={weekday} gap="md">
          <SkeletonBlock width={48} height={30} />
          <SkeletonBlock width={36} />
          <SkeletonBlock width={110} height={30} />
        </Row>
      ))}
    </Column>
  );
}

function AvailabilityContent({
  savedAvailability,
}: {
  savedAvailability: Availability;
}): ReactElement {
  const { t } = useTranslation();
  const [changeToReview, setChangeToReview] = useState<HoursChange | null>(null);
  const editor = useAvailabilityEditor(savedAvailability, (change) =>
    setChangeToReview((openChange) => openChange ?? change),
  );

  function closeReview(): void {
    setChangeToReview(null);
  }

  return (
    <ScrollContent>
      <Text variant="caption" color="textSecondary">
        {t('availability.subtitle')}
      </Text>
      <WeeklyHoursSection {...editor} />
      {editor.availability.rules.length === 0 && (
        <Column style={styles.notice}>
          <Notice tone="accent" icon="information-circle" message={t('availability.noHours')} />
        </Column>
      )}
      <OverridesSection availability={editor.availability} />
      {changeToReview && (
        <CoveredLessonsSheet change={changeToReview} onSaved={closeReview} onClose={closeReview} />
      )}
    </ScrollContent>
  );
}

export function AvailabilityScreen(): ReactElement {
  const { t } = useTranslation();
  const availabilityQuery = useAvailabilityQuery();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Availability')} trailing={<TimeOffButton />} />
      <QueryContent query={availabilityQuery} skeleton={<AvailabilitySkeleton />}>
        {(availability) => <AvailabilityContent savedAvailability={availability} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginTop: SPACING.xs },
  notice: { marginTop: SPACING.md },
});
