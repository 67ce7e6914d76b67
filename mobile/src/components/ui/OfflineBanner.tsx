import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** Returns 0 for an empty offline cache. Other queries include some that need no server. */
function getLastUpdatedAt(queryClient: QueryClient): number {
  const queries = queryClient.getQueryCache().getAll();
  const persistedQueries = queries.filter((query) => query.meta?.isPersisted);
  return Math.max(0, ...persistedQueries.map((query) => query.state.dataUpdatedAt));
}

export function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const styles = useStyles();
  const now = useNow();
  const lastUpdatedAt = getLastUpdatedAt(useQueryClient());

  return (
    <Row role="alert" gap="sm" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="background" />
      <Text variant="captionStrong" color="background" style={styles.text}>
        {lastUpdatedAt > 0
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
