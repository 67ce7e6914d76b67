import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingListItem } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { toggleItem } from '@/utils/arrays';
import { getAttendee } from '@/utils/students';

interface CoveredLessonListProps {
  lessons: BookingListItem[];
  /** Those booked since the teacher last saw the list. They come first. */
  newLessons: BookingListItem[];
  keptIds: string[];
  onKeptIdsChange: (keptIds: string[]) => void;
}

interface CoveredLessonRowProps {
  lesson: BookingListItem;
  isNew: boolean;
  isKept: boolean;
  onToggle: () => void;
}

// Leaves the message field in view below a holiday's many lessons.
const COLLAPSED_ROW_COUNT = 4;

function CoveredLessonRow({
  lesson,
  isNew,
  isKept,
  onToggle,
}: CoveredLessonRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatDateTime, getDisplayName, joinDetails } = useFormatters();
  const attendee = getAttendee(lesson);

  function describeOutcome(): string {
    if (isKept) return t('availability.covered.keep');
    if (lesson.status === 'requested') return t('availability.covered.request');
    if (lesson.cancellationRefundSatang > 0) return formatBaht(lesson.cancellationRefundSatang);
    if (lesson.paymentMethod === 'cash') return t('common.paymentMethods.cash');
    return t('availability.covered.unpaid');
  }

  return (
    <Touchable role="checkbox" aria-checked={!isKept} onPress={onToggle}>
      <ListRow
        leading={
          <Row gap="md">
            <Icon
              name={isKept ? 'square-outline' : 'checkbox'}
              size={24}
              color={isKept ? 'textSecondary' : 'accentText'}
            />
            <Avatar user={attendee} size={36} />
          </Row>
        }
        title={joinDetails(getDisplayName(attendee), t(`common.subjects.${lesson.subject}`))}
        subtitle={formatDateTime(lesson.startAt)}
        value={describeOutcome()}
        trailing={isNew && <Badge tone="warning" label={t('availability.covered.new')} />}
      />
    </Touchable>
  );
}

export function CoveredLessonList({
  lessons,
  newLessons,
  keptIds,
  onKeptIdsChange,
}: CoveredLessonListProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(lessons.length === COLLAPSED_ROW_COUNT + 1);
  const oldLessons = lessons.filter((lesson) => !newLessons.includes(lesson));
  const visibleLessons = [
    ...newLessons,
    ...(isExpanded ? oldLessons : oldLessons.slice(0, COLLAPSED_ROW_COUNT)),
  ];
  const keepsAll = lessons.every(({ id }) => keptIds.includes(id));

  return (
    <Column>
      {visibleLessons.map((lesson) => (
        <CoveredLessonRow
          key={lesson.id}
          lesson={lesson}
          isNew={newLessons.includes(lesson)}
          isKept={keptIds.includes(lesson.id)}
          onToggle={() => onKeptIdsChange(toggleItem(keptIds, lesson.id))}
        />
      ))}
      <Row isWrapping style={styles.links}>
        {lessons.length > 1 && (
          <Button
            variant="link"
            isCompact
            label={t(keepsAll ? 'availability.covered.tickAll' : 'availability.covered.keepAll')}
            onPress={() => onKeptIdsChange(keepsAll ? [] : lessons.map(({ id }) => id))}
          />
        )}
        {visibleLessons.length < lessons.length && (
          <Button
            variant="link"
            isCompact
            icon="chevron-down"
            label={t('common.actions.showAllOf', { total: lessons.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-between', columnGap: SPACING.lg },
});
