import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '@/constants/theme';
import { isOnScreen, useRouteKey } from '@/hooks/data/useScreenQuery';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { createThemedStyles } from '@/hooks/ui/useTheme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** Returns the time of the oldest response that the screen shows, or null if it shows none. */
function useScreenUpdatedAt(): number | null {
  const queryCache = useQueryClient().getQueryCache();
  const routeKey = useRouteKey();
  return useSyncExternalStore(
    (onChange) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    () => {
      const timestamps = queryCache
        .findAll({ predicate: (query) => isOnScreen(query, routeKey) })
        .filter(({ state }) => state.data !== undefined)
        .map(({ state }) => state.dataUpdatedAt);
      return timestamps.length > 0 ? Math.min(...timestamps) : null;
    },
  );
}

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const styles = useStyles();
  const now = useNow();
  const lastUpdatedAt = useScreenUpdatedAt();

  return (
    <Row testID="offline-banner" role="alert" gap="sm" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="background" />
      <Text variant="captionStrong" color="background" style={styles.text}>
        {lastUpdatedAt !== null
          ? t('common.offline.lastUpdated', { time: formatTimestamp(lastUpdatedAt, now) })
          : t('common.offline.title')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 6,
    backgroundColor: colors.text,
  },
  text: { flexShrink: 1 },
}));
