import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { translateErrorCode } from '@/api/errors';
import type { BookingListItem, PendingReschedule } from '@/api/generated';
import { AnswerTravel } from '@/components/dashboard/TravelLegs';
import { LessonMoves } from '@/components/series/LessonMoves';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { InlineQueryState } from '@/components/ui/InlineQueryState';
import { ErrorMessage } from '@/components/ui/Notice';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import {
  type RescheduleDecision,
  useDecideRescheduleMutation,
  useProposalPreviewQuery,
} from '@/hooks/bookings/useReschedules';
import { useAgendaProposal } from '@/hooks/teaching/useAgenda';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { getOtherParty, isActionAllowed } from '@/utils/bookings';
import { listMovingBookingIds } from '@/utils/series';

import { FreeCancellationNotice } from './FreeCancellationNotice';
import { OverlapNotice } from './OverlapNotice';

interface ProposalCardProps {
  booking: BookingListItem;
  proposal: PendingReschedule;
}

const DECISIONS: RescheduleDecision[] = ['withdraw', 'decline', 'accept'];

export function ProposalCard({ booking, proposal }: ProposalCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatWeeklyTime, getFirstName } = useFormatters();
  const previewQuery = useProposalPreviewQuery(proposal.id);
  const moves = previewQuery.data?.moves;
  const agendaProposal = useAgendaProposal(booking);
  const decideMutation = useDecideRescheduleMutation(
    proposal,
    moves && listMovingBookingIds(moves),
  );
  // Several lessons are accepted only once their dates are on screen.
  const isAwaitingDates = proposal.includeFollowing && !moves;
  const obstacle = moves?.[0]?.obstacle;
  const isAcceptable = !isAwaitingDates && !obstacle;

  const allowedDecisions = DECISIONS.filter((decision) =>
    isActionAllowed(booking, `${decision}_reschedule`),
  );
  const direction = proposal.proposedBy === booking.viewerRole ? 'outgoing' : 'incoming';
  const formatStart = proposal.lessonCount > 1 ? formatWeeklyTime : formatDateTime;
  const oldTime = formatStart(booking.startAt);
  const newTime = formatStart(proposal.newStartAt);

  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="bodyStrong">
          {t(`booking.proposal.titles.${direction}`, {
            name: getFirstName(getOtherParty(booking)),
          })}
        </Text>
        <Row
          accessible
          role="group"
          aria-label={t('booking.proposal.timesLabel', { oldTime, newTime })}
          isWrapping
          style={styles.times}
        >
          <Text color="textSecondary">{oldTime}</Text>
          <Icon name="arrow-forward" size={16} color="textSecondary" />
          <Text variant="bodyStrong" color="accentText">
            {newTime}
          </Text>
        </Row>
        {agendaProposal && <AnswerTravel answer={agendaProposal} />}
      </Column>
      {obstacle && <ErrorMessage message={translateErrorCode(obstacle, t)} />}
      {proposal.includeFollowing && moves && !obstacle && <LessonMoves moves={moves} />}
      {isAwaitingDates && <InlineQueryState query={previewQuery} skeleton={<SkeletonBlock />} />}
      <OverlapNotice overlaps={previewQuery.data?.overlaps ?? []} />
      {proposal.freeCancellationChange && (
        <FreeCancellationNotice change={proposal.freeCancellationChange} />
      )}
      <ButtonRow>
        {allowedDecisions.map((decision) => (
          <Button
            key={decision}
            variant={decision === 'accept' ? 'accent' : 'secondary'}
            label={t(`booking.proposal.decisions.${decision}`)}
            isCompact
            requiresNetwork
            disabled={decideMutation.isPending || (decision === 'accept' && !isAcceptable)}
            isLoading={decideMutation.isPending && decideMutation.variables === decision}
            onPress={() => decideMutation.mutate(decision)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { columnGap: SPACING.sm },
});
