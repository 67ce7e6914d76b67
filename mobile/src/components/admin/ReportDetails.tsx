import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StaffReportDetail, UserSummary } from '@/api/generated';
import { TranslatedText } from '@/components/translation/TranslatedText';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { ReportedContent } from './ReportedContent';
import { ReportedProfileSection } from './ReportedProfileSection';
import { UserRow } from './UserRow';

export function ReportDetails({ report }: { report: StaffReportDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, joinDetails } = useFormatters();
  const { reporter, reportedUser, booking, targetKind } = report;

  function getBookingRoleLabel(user: UserSummary): string | null {
    if (!booking) return null;
    return t(
      user.id === booking.summary.teacher.id ? 'admin.roles.teacher' : 'admin.roles.learner',
    );
  }

  return (
    <>
      <Card variant="tinted" style={styles.summary}>
        <Text variant="heading">{t(`safety.categories.${report.category}`)}</Text>
        {report.description !== '' && (
          <TranslatedText
            selectable
            text={report.description}
            translation={report.descriptionTranslation}
          />
        )}
        {report.category === 'unfinished' && <Text>{t('admin.report.automatic')}</Text>}
        <Text variant="caption" color="textSecondary">
          {formatDateTime(report.createdAt)}
        </Text>
      </Card>
      {reporter && (
        <UserRow
          user={reporter}
          subtitle={joinDetails(t('admin.report.reporter'), getBookingRoleLabel(reporter))}
        />
      )}
      <UserRow
        user={reportedUser}
        subtitle={joinDetails(t('admin.report.reportedUser'), getBookingRoleLabel(reportedUser))}
      />
      {!reporter && booking && (
        <UserRow user={booking.summary.learner} subtitle={t('admin.roles.learner')} />
      )}
      {report.profile ? (
        <ReportedProfileSection report={report} profile={report.profile} />
      ) : (
        <>
          <SectionHeader title={t(`admin.report.targets.${targetKind}`)} />
          <ReportedContent report={report} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, marginBottom: SPACING.sm },
});
