import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type BookingSummary, type Party } from '@/api/generated';
import { AccountActions } from '@/components/admin/AccountActions';
import { AccountOverview } from '@/components/admin/AccountOverview';
import { AccountStatusBadge } from '@/components/admin/AccountStatusBadge';
import { StaffBookingRow } from '@/components/admin/StaffBookingRow';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { PagedItems } from '@/components/ui/PagedList';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { AmountCardSkeleton } from '@/components/wallet/AmountCard';
import { SPACING } from '@/constants/theme';
import { useStaffUserQuery, useUserBookingsQuery } from '@/hooks/useAdmin';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { type PagedQuery } from '@/hooks/usePagedQuery';
import { type ScreenProps } from '@/navigation/types';

interface RoleChipsProps {
  selectedRole: Party;
  onSelect: (role: Party) => void;
}

const BOOKING_ROLES: Party[] = ['teacher', 'learner'];

function RoleChips({ selectedRole, onSelect }: RoleChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('admin.user.bookings')} gap="sm" isWrapping>
      {BOOKING_ROLES.map((role) => (
        <Chip
          key={role}
          role="radio"
          label={t(`admin.user.bookingRoles.${role}`)}
          isSelected={role === selectedRole}
          requiresNetwork
          onPress={() => onSelect(role)}
        />
      ))}
    </Row>
  );
}

function BookingsPlaceholder({ query }: { query: PagedQuery<BookingSummary> }): ReactElement {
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

  const skeleton = (
    <>
      <SkeletonRows rowCount={2} />
      <AmountCardSkeleton />
    </>
  );

  return (
    <Screen>
      <Header
        title={t('admin.user.title')}
        trailing={userQuery.data && <AccountStatusBadge user={userQuery.data} />}
      />
      <QueryContent query={userQuery} skeleton={skeleton}>
        {(user) => (
          <>
            <PagedItems
              query={{ ...bookingsQuery, refetch: refetchUserAndBookings }}
              header={
                <>
                  <AccountOverview user={user} />
                  <SectionHeader title={t('admin.user.bookings')} />
                  {user.role === 'teacher' && (
                    <RoleChips selectedRole={bookingRole ?? 'teacher'} onSelect={setBookingRole} />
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

const styles = StyleSheet.create({
  noBookings: { paddingVertical: SPACING.sm },
});
