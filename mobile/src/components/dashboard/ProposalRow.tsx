import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgendaProposal, PendingReschedule } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { AnswerRow } from './AnswerRow';

interface ProposalRowProps {
  proposal: AgendaProposal;
  reschedule: PendingReschedule;
}

/** It is answered in its booking, which shows which dates move and what that does to a refund. */
export function ProposalRow({ proposal, reschedule }: ProposalRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const { booking } = proposal;

  return (
    <AnswerRow
      answer={proposal}
      details={[
        t('booking.proposal.timesLabel', {
          oldTime: formatDateTime(booking.startAt),
          newTime: formatDateTime(reschedule.newStartAt),
        }),
      ]}
      buttons={
        <Button
          variant="secondary"
          isCompact
          label={t('dashboard.requests.answer')}
          onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
        />
      }
    />
  );
}
