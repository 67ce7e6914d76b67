import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingListItem } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { toggleItem } from '@/utils/arrays';

interface LessonChecklistProps {
  lessons: BookingListItem[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

interface CheckRowProps extends Pick<ListRowProps, 'title' | 'subtitle'> {
  isChecked: boolean;
  onPress: () => void;
}

function CheckRow({ isChecked, onPress, ...rowProps }: CheckRowProps): ReactElement {
  const indicator = isChecked ? (
    <Icon name="checkbox" size={24} color="accentText" />
  ) : (
    <Icon name="square-outline" size={24} color="textSecondary" />
  );
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress}>
      <ListRow {...rowProps} indicator={indicator} />
    </Touchable>
  );
}

/** The lessons that can be cancelled, each with its refund. */
export function LessonChecklist({
  lessons,
  selectedIds,
  onChange,
}: LessonChecklistProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, formatDateTime } = useFormatters();
  const areAllSelected = lessons.every(({ id }) => selectedIds.includes(id));

  function describeRefund(lesson: BookingListItem): string {
    const refundSatang = lesson.cancellationRefundSatang;
    const amount = formatBaht(refundSatang);
    if (refundSatang === 0) return t('series.payment.none');
    const isPartial = refundSatang < lesson.totalSatang - lesson.dueSatang;
    return t(isPartial ? 'series.cancellation.halfRefund' : 'series.cancellation.refund', {
      amount,
    });
  }

  if (lessons.length === 0) {
    return <Text color="textSecondary">{t('series.cancellation.none')}</Text>;
  }
  return (
    <Column>
      <CheckRow
        title={t('series.cancellation.all')}
        isChecked={areAllSelected}
        onPress={() => onChange(areAllSelected ? [] : lessons.map(({ id }) => id))}
      />
      {lessons.map((lesson) => (
        <CheckRow
          key={lesson.id}
          title={formatDateTime(lesson.startAt)}
          subtitle={describeRefund(lesson)}
          isChecked={selectedIds.includes(lesson.id)}
          onPress={() => onChange(toggleItem(selectedIds, lesson.id))}
        />
      ))}
    </Column>
  );
}
