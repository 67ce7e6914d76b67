import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CallEntry } from '@/api/generated';
import { IconCircle } from '@/components/ui/IconCircle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsWindowNarrow } from '@/hooks/ui/useIsWindowNarrow';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { getCallTitle } from '@/utils/messages';
import { formatMinutesAndSeconds } from '@/utils/numberFormatters';

interface CallEntryRowProps {
  call: CallEntry;
  createdAt: string;
  isOwn: boolean;
}

export function CallEntryRow({ call, createdAt, isOwn }: CallEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, joinDetails } = useFormatters();
  const styles = useStyles();
  const { kind, outcome, durationSeconds } = call;
  const isMissed = call.isMissed && !isOwn;
  const details = joinDetails(
    outcome !== 'completed' && !isMissed && t(`chat.calls.outcomes.${outcome}`),
    durationSeconds !== null && formatMinutesAndSeconds(durationSeconds),
  );

  const isNarrow = useIsWindowNarrow();
  return (
    <Row accessible isWrapping={isNarrow} gap="md" style={[styles.entry, isOwn && styles.own]}>
      <IconCircle
        icon={kind === 'video' ? 'videocam' : 'call'}
        tone={isMissed ? 'error' : 'accent'}
      />
      <Column style={styles.texts}>
        <Text variant="control">{getCallTitle(call, isOwn, t)}</Text>
        {details ? (
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        ) : null}
      </Column>
      <Text variant="caption" color="textSecondary">
        {formatTime(createdAt)}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  entry: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    padding: SPACING.sm,
    paddingEnd: SPACING.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.lg,
  },
  own: { alignSelf: 'flex-end' },
  texts: { flexShrink: 1 },
}));
