import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import type { PendingAnswer } from '@/utils/agenda';

import { ProposalRow } from './ProposalRow';
import { RequestRow } from './RequestRow';

// More would push the next lesson off the screen.
const COLLAPSED_ROW_COUNT = 2;

function renderAnswer(answer: PendingAnswer): ReactElement | null {
  if ('lessonCount' in answer) return <RequestRow key={answer.booking.id} request={answer} />;
  const reschedule = answer.booking.pendingReschedule;
  return (
    reschedule && <ProposalRow key={reschedule.id} proposal={answer} reschedule={reschedule} />
  );
}

export function PendingAnswers({ answers }: { answers: PendingAnswer[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAnswers = isExpanded ? answers : answers.slice(0, COLLAPSED_ROW_COUNT);
  const expandButton = visibleAnswers.length < answers.length && (
    <Button
      variant="link"
      isCompact
      label={t('common.actions.showAllOf', { total: answers.length })}
      onPress={() => setIsExpanded(true)}
    />
  );

  return (
    <>
      <SectionHeader
        title={t('dashboard.requests.titleWithTotal', { total: answers.length })}
        action={expandButton}
      />
      <Column gap="md">{visibleAnswers.map(renderAnswer)}</Column>
    </>
  );
}
