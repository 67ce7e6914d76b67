import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NotificationItem } from '@/api/generated';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';

import { NotificationIcon } from './NotificationIcon';
import { TimeOffMessage } from './TimeOffMessage';

interface NotificationRowProps {
  notification: NotificationItem;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime, isolateText, joinDetails } = useFormatters();
  const { kind, title, body, isRead, createdAt } = notification;
  const time = formatTime(createdAt);
  return (
    <Touchable
      aria-label={joinDetails(!isRead && t('notifications.unread'), title, body, time)}
      onPress={onPress}
      style={styles.row}
    >
      <AdaptiveRow style={styles.content} leading={<NotificationIcon kind={kind} />}>
        <AdaptiveRow
          gap="sm"
          style={styles.titleLine}
          trailing={
            <Text variant="caption" color={isRead ? 'textSecondary' : 'accentText'}>
              {time}
            </Text>
          }
        >
          <Text variant={isRead ? 'body' : 'bodyStrong'}>{isolateText(title)}</Text>
        </AdaptiveRow>
        <Row gap="lg">
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {isolateText(body)}
          </Text>
          <View style={[styles.mark, !isRead && styles.unreadMark]} />
        </Row>
        <TimeOffMessage notification={notification} />
      </AdaptiveRow>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: { alignItems: 'flex-start' },
  titleLine: { alignItems: 'baseline' },
  text: { flex: 1 },
  mark: {
    alignSelf: 'flex-start',
    marginTop: SPACING.xs,
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
  },
  unreadMark: { backgroundColor: colors.accent },
}));
