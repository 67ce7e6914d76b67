import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { QueueCard } from '@/components/admin/QueueCard';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { TabHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { RADIUS } from '@/constants/theme';
import { useQueueSizesQuery } from '@/hooks/admin/useAdmin';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';

function HomeSkeleton(): ReactElement {
  return (
    <Column gap="md">
      <SkeletonBlock width="45%" />
      <SkeletonBlock height={90} borderRadius={RADIUS.lg} />
      <SkeletonBlock height={90} borderRadius={RADIUS.lg} />
      <SkeletonBlock height={90} borderRadius={RADIUS.lg} />
      <SkeletonRows rowCount={2} />
    </Column>
  );
}

export function AdminHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sizesQuery = useQueueSizesQuery();
  const refreshProps = usePullToRefresh(sizesQuery.refetch);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.AdminHome')} action={<NotificationBell />} />
      <QueryContent query={sizesQuery} skeleton={<HomeSkeleton />}>
        {(sizes) => (
          <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
            <SectionHeader title={t('admin.home.queues')} />
            <Column gap="md">
              <QueueCard name="payments" count={sizes.paymentClaimCount} />
              <QueueCard name="applications" count={sizes.applicationCount} />
              <QueueCard name="withdrawals" count={sizes.withdrawalCount} />
              <QueueCard name="reports" count={sizes.reportCount} />
              {sizes.nameChangeCount > 0 && (
                <QueueCard name="names" count={sizes.nameChangeCount} />
              )}
            </Column>
            <SectionHeader title={t('admin.home.tools')} />
            <ListRow
              icon="qr-code-outline"
              title={t('finance.payments.title')}
              subtitle={t('admin.home.paymentsHint')}
              onPress={() => navigation.navigate('PaymentLookup')}
            />
            <ListRow
              icon="reader-outline"
              title={t('admin.log.title')}
              subtitle={t('admin.home.logHint')}
              onPress={() => navigation.navigate('StaffLog')}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
