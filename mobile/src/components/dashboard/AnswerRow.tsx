import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { createThemedStyles } from '@/hooks/useTheme';
import { getAnswerDeadline, type PendingAnswer } from '@/utils/agenda';

import { AgendaLink } from './AgendaLink';
import { TravelLegs } from './TravelLegs';

interface AnswerRowProps extends PropsWithChildren {
  answer: PendingAnswer;
  subtitle: string;
  buttons: ReactNode;
}

// With less room than this, the buttons move below the summary.
const MIN_SUMMARY_WIDTH = 200;

/** The layout of a request or a proposal. `children` are its badges. */
export function AnswerRow({ answer, subtitle, buttons, children }: AnswerRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTeachingTitle, formatTimeSpan } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const time = formatTimeSpan(getAnswerDeadline(answer) - useNow());
  const { booking, travel } = answer;

  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="sm" isWrapping style={styles.mainLine}>
        <Column style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
          <AgendaLink booking={booking} title={formatTeachingTitle(booking)} subtitle={subtitle} />
        </Column>
        <Row gap="sm" style={styles.buttons}>
          {buttons}
        </Row>
      </Row>
      <Row gap="xs" isWrapping>
        <Badge tone="warning" label={t('booking.badges.replyWithin', { time })} />
        {children}
      </Row>
      <TravelLegs travel={travel} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.sm, borderBottomWidth: 1, borderBottomColor: colors.divider },
  mainLine: { justifyContent: 'flex-end' },
  summary: { flexGrow: 1, flexShrink: 1 },
  buttons: { maxWidth: '100%', flexWrap: 'wrap' },
}));
