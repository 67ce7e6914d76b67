import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StaffUser } from '@/api/generated';
import { StaffPaymentList } from '@/components/finance/StaffPaymentList';
import { StaffWithdrawalRow } from '@/components/finance/StaffWithdrawalRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryContent } from '@/components/ui/QueryContent';
import { useReferenceSearchQuery, useUserSearchQuery } from '@/hooks/admin/useAdmin';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { formatIdentifier } from '@/utils/identifiers';
import { normalizeLookupTerm } from '@/utils/lookup';

import { AccountStatusBadge } from './AccountStatusBadge';
import { StaffBookingRow } from './StaffBookingRow';
import { UserRow } from './UserRow';

export function LookupResults({ searchTerm }: { searchTerm: string }): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const usersQuery = useUserSearchQuery(normalizeLookupTerm(searchTerm));
  // Not normalised, because a bank reference can look like a phone number.
  const referencesQuery = useReferenceSearchQuery(searchTerm);

  function renderUser(user: StaffUser): ReactElement {
    const identifier = user.email ?? user.phone;
    return (
      <UserRow
        user={user}
        subtitle={joinDetails(
          t(`admin.roles.${user.role}`),
          identifier && formatIdentifier(identifier),
        )}
        trailing={
          <View>
            <AccountStatusBadge user={user} />
          </View>
        }
      />
    );
  }

  return (
    <QueryContent query={referencesQuery}>
      {({ bookings, payments, withdrawals }) => (
        <PagedList
          query={usersQuery}
          header={
            <>
              {bookings.map((booking) => (
                <StaffBookingRow key={booking.id} booking={booking} />
              ))}
              <StaffPaymentList payments={payments} />
              {withdrawals.map((withdrawal) => (
                <StaffWithdrawalRow key={withdrawal.id} withdrawal={withdrawal} />
              ))}
            </>
          }
          renderItem={renderUser}
          emptyState={
            bookings.length + payments.length + withdrawals.length > 0 ? null : (
              <EmptyState
                artwork="magnifier"
                title={t('admin.lookup.noMatchTitle')}
                message={t('admin.lookup.noMatchMessage')}
              />
            )
          }
        />
      )}
    </QueryContent>
  );
}
