import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DecidedLesson, ReportDecision, ReportSummary, UserSummary } from '@/api/generated';
import { ContentCopyCard } from '@/components/safety/ContentCopyCard';
import { TranslatedText } from '@/components/translation/TranslatedText';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Artwork } from '@/components/ui/Artwork';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { RADIUS, SPACING } from '@/constants/theme';
import { useReportDecisionQuery } from '@/hooks/safety/useReportDecision';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { ScreenProps } from '@/navigation/types';

interface LessonRowsProps {
  lesson: DecidedLesson;
  otherUser: UserSummary;
}

const AVATAR_SIZE = 44;
const SKELETON = (
  <>
    <SkeletonBlock height={140} borderRadius={RADIUS.lg} />
    <SkeletonRows rowCount={2} />
  </>
);

function OutcomeCard({ resolution, resolvedAt, removedContent }: ReportDecision): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Card variant="tinted">
      <AdaptiveRow illustration={<Artwork name="shield" size={48} />}>
        <Text role="heading" variant="heading">
          {t(`safety.decision.titles.${resolution}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDateTime(resolvedAt)}
        </Text>
      </AdaptiveRow>
      {removedContent ? (
        <TranslatedText
          text={removedContent.reason}
          translation={removedContent.reasonTranslation}
        />
      ) : (
        <Text>{t(`safety.decision.messages.${resolution}`)}</Text>
      )}
    </Card>
  );
}

function LessonRows({ lesson, otherUser }: LessonRowsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBaht, formatDateTime, formatLessonTitle } = useFormatters();
  const { bookingId, subject, startAt, refundSatang, earningSatang } = lesson;
  return (
    <>
      <ListRow
        leading={<Avatar user={otherUser} size={AVATAR_SIZE} />}
        title={formatLessonTitle(subject, otherUser)}
        subtitle={formatDateTime(startAt)}
        onPress={() => navigation.navigate('BookingDetail', { bookingId })}
      />
      {refundSatang > 0 && (
        <ListRow
          icon="arrow-undo-outline"
          title={t('safety.decision.refund')}
          value={formatBaht(refundSatang)}
        />
      )}
      {earningSatang > 0 && (
        <ListRow
          icon="wallet-outline"
          title={t('safety.decision.earning')}
          value={formatBaht(earningSatang)}
        />
      )}
    </>
  );
}

function DecisionSubject({ lesson, otherUser, removedContent }: ReportDecision): ReactElement {
  const { getDisplayName } = useFormatters();
  if (lesson) return <LessonRows lesson={lesson} otherUser={otherUser} />;
  if (removedContent) {
    return (
      <View style={styles.removedContent}>
        <ContentCopyCard text={removedContent.text} media={removedContent.media} />
      </View>
    );
  }
  return (
    <ListRow
      leading={<Avatar user={otherUser} size={AVATAR_SIZE} />}
      title={getDisplayName(otherUser)}
    />
  );
}

function OwnReport({ category, description }: ReportSummary): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('safety.decision.ownReport')} />
      <Card>
        <Text variant="bodyStrong">{t(`safety.categories.${category}`)}</Text>
        {description !== '' && <UserText text={description} color="textSecondary" />}
      </Card>
    </>
  );
}

export function ReportDecisionScreen({
  navigation,
  route,
}: ScreenProps<'ReportDecision'>): ReactElement {
  const { t } = useTranslation();
  const decisionQuery = useReportDecisionQuery(route.params.reportId);
  return (
    <Screen>
      <Header title={t('safety.decision.title')} />
      <QueryContent query={decisionQuery} skeleton={SKELETON}>
        {(decision) => (
          <ScrollContent>
            <OutcomeCard {...decision} />
            <DecisionSubject {...decision} />
            {decision.ownReport && <OwnReport {...decision.ownReport} />}
            <ListRow
              icon="help-circle-outline"
              title={t('account.help.link')}
              onPress={() => navigation.navigate('Help')}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  removedContent: { marginTop: SPACING.md },
});
