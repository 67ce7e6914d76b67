import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TeacherApplication } from '@/api/generated';
import { TranslatedText } from '@/components/translation/TranslatedText';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useColors } from '@/hooks/ui/useTheme';
import { useHasUnsentChanges } from '@/store/applicationDraft';

import { DocumentGallery } from './DocumentGallery';
import { AboutSummary, LessonsSummary } from './ProfileSummary';
import { UnsentChangesCard } from './UnsentChangesCard';

interface ApplicationStatusProps {
  /** Not approved. */
  application: TeacherApplication;
  onEdit: () => void;
}

export function ApplicationStatus({ application, onEdit }: ApplicationStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const colors = useColors();
  const hasUnsentChanges = useHasUnsentChanges(application);
  const { status, rejectReason, reasonTranslation } = application;
  const isRejected = status === 'rejected';
  const time = formatDateTime(application.decidedAt ?? application.submittedAt);

  if (status !== 'pending' && status !== 'rejected') {
    return (
      <ScrollContent>
        <EmptyState
          artwork="scroll"
          title={t('booking.statuses.unknown')}
          message={t('booking.headlines.unknown')}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent>
        {hasUnsentChanges && <UnsentChangesCard target="application" onReview={onEdit} />}
        <Card
          variant="tinted"
          style={[styles.banner, isRejected && { backgroundColor: colors.warningContainer }]}
        >
          <AdaptiveRow
            illustration={<Artwork name={isRejected ? 'notebook' : 'hourglass'} size={52} />}
          >
            <Text role="heading" variant="subtitle">
              {t(`application.status.${status}.title`)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`application.status.${status}.time`, { time })}
            </Text>
          </AdaptiveRow>
          <TranslatedText
            text={rejectReason ?? t('application.status.pending.message')}
            translation={reasonTranslation}
          />
        </Card>
        <AboutSummary profile={application} />
        <LessonsSummary profile={application} />
        <DocumentGallery documents={application.documents} />
      </ScrollContent>
      <Footer>
        <Button
          variant={isRejected ? 'primary' : 'secondary'}
          label={t(`application.status.${status}.action`)}
          onPress={onEdit}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.gutter },
});
