import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeacherProfileInput, TextTranslation } from '@/api/generated';
import { MapThumbnail } from '@/components/map/MapThumbnail';
import { TeachingHistoryRows } from '@/components/teacher/TeachingHistoryRows';
import { TranslatedText } from '@/components/translation/TranslatedText';
import { Artwork } from '@/components/ui/Artwork';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SUBJECT_ARTWORK } from '@/constants/subjects';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { listAcceptedPaymentMethods } from '@/utils/teacherForm';
import { formatAgeGroups, formatLanguages } from '@/utils/teachers';

interface SummaryProps {
  profile: TeacherProfileInput;
  /** Shown beside the heading. */
  action?: ReactNode;
}

interface AboutSummaryProps extends SummaryProps {
  bioTranslation?: TextTranslation;
}

export function AboutSummary({ profile, action, bioTranslation }: AboutSummaryProps): ReactElement {
  const { t } = useTranslation();
  const languages = formatLanguages(profile, t);

  return (
    <>
      <SectionHeader title={t('application.summary.about')} action={action} />
      <Column gap="sm">
        <TranslatedText text={profile.bio} translation={bioTranslation} />
        <ListRow
          icon="ribbon-outline"
          title={t('application.summary.years', { count: profile.yearsTeaching })}
          subtitle={t('application.summary.languages', { languages })}
        />
      </Column>
      <TeachingHistoryRows entries={profile.teachingHistory ?? []} />
    </>
  );
}

export function LessonsSummary({ profile, action }: SummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatDistance } = useFormatters();
  const styles = useStyles();
  const { ageGroups = [], minNoticeHours = 0 } = profile;
  const paymentMethods = listAcceptedPaymentMethods(profile)
    .map((method) => t(`common.paymentMethods.${method}`))
    .join(t('common.listSeparator'));

  return (
    <>
      <SectionHeader title={t('application.summary.lessons')} action={action} />
      <Row gap="sm" isWrapping style={styles.subjects}>
        {profile.subjects.map(({ subject, pricePerHourSatang }) => (
          <Row key={subject} isWrapping style={styles.subject}>
            <Artwork name={SUBJECT_ARTWORK[subject]} size={20} />
            <Text variant="control">{t(`common.subjects.${subject}`)}</Text>
            <Text variant="control">{formatBaht(pricePerHourSatang)}</Text>
          </Row>
        ))}
      </Row>
      {ageGroups.length > 0 && (
        <ListRow icon="people-outline" title={formatAgeGroups(ageGroups, t)} />
      )}
      <ListRow
        icon="location-outline"
        title={t('application.summary.radius', { distance: formatDistance(profile.radiusKm) })}
        trailing={<MapThumbnail point={profile.location} />}
      />
      {minNoticeHours > 0 && (
        <ListRow
          icon="time-outline"
          title={t('application.notice.title')}
          value={t('common.units.hours', { value: minNoticeHours })}
        />
      )}
      <ListRow icon="wallet-outline" title={paymentMethods} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  subjects: { marginBottom: SPACING.sm },
  subject: {
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.sheet,
  },
}));
