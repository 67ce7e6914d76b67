import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { QueueSummaryRow } from '@/components/admin/QueueSummaryRow';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { TabHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { useQueueSizesQuery } from '@/hooks/admin/useAdmin';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';

export function AdminHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sizesQuery = useQueueSizesQuery();
  const refreshProps = usePullToRefresh(sizesQuery.refetch);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.AdminHome')} action={<NotificationBell />} />
      <QueryContent query={sizesQuery}>
        {(sizes) => (
          <ScrollContent refreshControl={<RefreshControl {...refreshProps} />}>
            <SectionHeader title={t('admin.home.queues')} />
            <QueueSummaryRow
              name="payments"
              count={sizes.paymentClaimCount}
              oldestAt={sizes.oldestPaymentClaimAt}
            />
            <QueueSummaryRow
              name="applications"
              count={sizes.applicationCount}
              oldestAt={sizes.oldestApplicationAt}
            />
            <QueueSummaryRow
              name="withdrawals"
              count={sizes.withdrawalCount}
              oldestAt={sizes.oldestWithdrawalAt}
            />
            <QueueSummaryRow
              name="reports"
              count={sizes.reportCount}
              oldestAt={sizes.oldestReportAt}
            />
            <QueueSummaryRow
              name="names"
              count={sizes.nameChangeCount}
              oldestAt={sizes.oldestNameChangeAt}
            />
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
