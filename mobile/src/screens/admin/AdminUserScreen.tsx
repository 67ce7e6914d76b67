import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingSummary, Party } from '@/api/generated';
import { AccountActions } from '@/components/admin/AccountActions';
import { AccountOverview } from '@/components/admin/AccountOverview';
import { AccountStatusBadge } from '@/components/admin/AccountStatusBadge';
import { BookingRoleChips } from '@/components/admin/BookingRoleChips';
import { StaffBookingRow } from '@/components/admin/StaffBookingRow';
import { Header } from '@/components/ui/Header';
import { InlineQueryState } from '@/components/ui/InlineQueryState';
import { ListRow } from '@/components/ui/ListRow';
import { PagedItems } from '@/components/ui/PagedList';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { AmountCardSkeleton } from '@/components/wallet/AmountCard';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useStaffUserQuery, useUserBookingsQuery } from '@/hooks/admin/useAdmin';
import type { PagedQuery } from '@/hooks/data/usePagedQuery';
import type { ScreenProps } from '@/navigation/types';

function AccountSkeleton(): ReactElement {
  return (
    <>
      <SkeletonRows rowCount={2} />
      <AmountCardSkeleton />
    </>
  );
}

function BookingsPlaceholder({ query }: { query: PagedQuery<BookingSummary> }): ReactElement {
  const { t } = useTranslation();
  if (!query.data) return <InlineQueryState query={query} />;
  return <ListRow icon="calendar-outline" title={t('admin.user.noBookings')} />;
}

export function AdminUserScreen({ route }: ScreenProps<'AdminUser'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const [bookingRole, setBookingRole] = useState<Party>();
  const userQuery = useStaffUserQuery(userId);
  const bookingsQuery = useUserBookingsQuery(userId, bookingRole);
  const isOwnAccount = useCurrentUser().id === userId;

  function refetchUserAndBookings(): ReturnType<typeof bookingsQuery.refetch> {
    void userQuery.refetch();
    return bookingsQuery.refetch();
  }

  return (
    <Screen>
      <Header
        title={t('admin.user.title')}
        trailing={userQuery.data && <AccountStatusBadge user={userQuery.data} />}
      />
      <QueryContent query={userQuery} skeleton={<AccountSkeleton />}>
        {(user) => (
          <>
            <PagedItems
              query={{ ...bookingsQuery, refetch: refetchUserAndBookings }}
              header={
                <>
                  <AccountOverview user={user} />
                  <SectionHeader title={t('admin.user.bookings')} />
                  {user.role === 'teacher' && (
                    <BookingRoleChips
                      selectedRole={bookingRole ?? 'teacher'}
                      onSelect={setBookingRole}
                    />
                  )}
                </>
              }
              renderItem={(booking) => <StaffBookingRow booking={booking} />}
              emptyState={<BookingsPlaceholder query={bookingsQuery} />}
            />
            {!isOwnAccount && <AccountActions user={user} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
