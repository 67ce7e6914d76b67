import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { countAnsweredLessons, getAnswerDeadline, type PendingAnswer } from '@/utils/agenda';

import { AGENDA_TEXT_INSET, AgendaLink } from './AgendaLink';
import { AnswerTravel } from './TravelLegs';

interface AnswerRowProps extends PropsWithChildren {
  answer: PendingAnswer;
  details: (string | false)[];
  /** Follow the lesson count, on one line. */
  terms?: (string | false)[];
  buttons: ReactNode;
}

// On a narrower screen, or with larger text, the buttons move to the bottom of the row.
const MIN_INLINE_WIDTH = 360;

/** The layout of a request or a proposal. `children` are its warnings. */
export function AnswerRow({
  answer,
  details,
  terms = [],
  buttons,
  children,
}: AnswerRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTeachingTitle, formatTimeSpan, joinDetails } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const styles = useStyles();
  const now = useNow();
  const time = formatTimeSpan(getAnswerDeadline(answer) - now);
  const { booking, travel } = answer;
  const count = countAnsweredLessons(answer);
  const hasInlineButtons = width >= MIN_INLINE_WIDTH * fontScale;

  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="sm">
        <Column isFlexible>
          <AgendaLink
            booking={booking}
            title={formatTeachingTitle(booking, now)}
            details={details}
          />
        </Column>
        {hasInlineButtons && buttons}
      </Row>
      <Column gap="xs" style={hasInlineButtons && styles.inset}>
        <Row isWrapping style={styles.terms}>
          <Badge tone="warning" label={t('booking.badges.replyWithin', { time })} />
          <Text variant="caption" color="textSecondary">
            {joinDetails(count > 1 && t('booking.weeklyLessonCount', { count }), ...terms)}
          </Text>
        </Row>
        {children}
        {travel.tightDateCount > 0 && <AnswerTravel answer={answer} />}
      </Column>
      {!hasInlineButtons && (
        <Row gap="sm" isWrapping style={styles.buttons}>
          {buttons}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingBottom: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  inset: { marginStart: AGENDA_TEXT_INSET },
  terms: { columnGap: SPACING.sm },
  buttons: { justifyContent: 'flex-end', marginTop: SPACING.xs },
}));
