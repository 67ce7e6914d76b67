import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StaffUser } from '@/api/generated';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useBookingSearchQuery, useUserSearchQuery } from '@/hooks/useAdmin';
import { useFormatters } from '@/hooks/useFormatters';
import { formatIdentifier } from '@/utils/identifiers';

import { AccountStatusBadge } from './AccountStatusBadge';
import { StaffBookingRow } from './StaffBookingRow';
import { UserRow } from './UserRow';

export function LookupResults({ searchTerm }: { searchTerm: string }): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const usersQuery = useUserSearchQuery(searchTerm);
  const bookingQuery = useBookingSearchQuery(searchTerm);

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
    <QueryContent query={bookingQuery}>
      {(booking) =>
        booking ? (
          <ScrollContent>
            <StaffBookingRow booking={booking} />
          </ScrollContent>
        ) : (
          <PagedList
            query={usersQuery}
            renderItem={renderUser}
            emptyState={
              <EmptyState
                artwork="magnifier"
                title={t('admin.lookup.noMatchTitle')}
                message={t('admin.lookup.noMatchMessage')}
              />
            }
          />
        )
      }
    </QueryContent>
  );
}
