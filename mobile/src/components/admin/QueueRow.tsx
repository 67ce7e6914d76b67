import type { ReactElement, ReactNode } from 'react';

import type { UserSummary } from '@/api/generated';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Avatar } from '@/components/ui/Avatar';
import { Chevron } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { Instant } from '@/utils/dates';

import { WaitingBadge } from './WaitingBadge';

interface QueueRowProps {
  user: UserSummary;
  details: string;
  waitingSince: Instant;
  /** Shown instead of the waiting time. */
  badge?: ReactNode;
  onPress: () => void;
}

export function QueueRow({
  user,
  details,
  waitingSince,
  badge,
  onPress,
}: QueueRowProps): ReactElement {
  const { getDisplayName } = useFormatters();
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <AdaptiveRow isFlexible leading={<Avatar user={user} size={48} />}>
        <Row isWrapping style={styles.titleLine}>
          <Text variant="bodyStrong" style={styles.name}>
            {getDisplayName(user)}
          </Text>
          {badge ?? <WaitingBadge since={waitingSince} />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </AdaptiveRow>
      <Chevron />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  titleLine: { justifyContent: 'space-between', columnGap: SPACING.sm, marginBottom: SPACING.xs },
  name: { flexShrink: 1 },
}));
