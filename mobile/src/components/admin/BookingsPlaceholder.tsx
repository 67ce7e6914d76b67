import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingSummary } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/usePagedQuery';

/** The empty, loading or error state of the bookings below an account. */
export function BookingsPlaceholder({
  query,
}: {
  query: PagedQuery<BookingSummary>;
}): ReactElement {
  const { t } = useTranslation();
  if (query.data) {
    return (
      <Text color="textSecondary" style={styles.noBookings}>
        {t('admin.user.noBookings')}
      </Text>
    );
  }
  if (!query.error) return <SkeletonRows rowCount={2} />;
  return (
    <Column>
      <ErrorNotice error={query.error} />
      <Button variant="link" label={t('common.actions.retry')} onPress={query.refetch} />
    </Column>
  );
}

const styles = StyleSheet.create({
  noBookings: { paddingVertical: SPACING.sm },
});
