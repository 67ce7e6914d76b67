import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type StaffUser } from '@/api/generated';
import { AccountStatusBadge } from '@/components/admin/AccountStatusBadge';
import { StaffBookingRow } from '@/components/admin/StaffBookingRow';
import { UserRow } from '@/components/admin/UserRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/theme';
import { useBookingSearchQuery, useUserSearchQuery } from '@/hooks/useAdmin';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useFormatters } from '@/hooks/useFormatters';
import { formatIdentifier } from '@/utils/identifiers';
import { normalizeLookupTerm } from '@/utils/lookup';

// The length of the longest e-mail address.
const MAX_SEARCH_TEXT_LENGTH = 254;

function LookupResults({ searchTerm }: { searchTerm: string }): ReactElement {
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

export function AdminLookupScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeLookupTerm(useDebouncedValue(searchText));

  return (
    <Screen>
      <TabHeader title={t('common.tabs.AdminLookup')} />
      <View style={styles.search}>
        <SearchField
          placeholder={t('admin.lookup.search')}
          value={searchText}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          onChangeText={setSearchText}
        />
      </View>
      {searchTerm ? (
        <LookupResults searchTerm={searchTerm} />
      ) : (
        <ScrollContent>
          <EmptyState
            artwork="idCard"
            title={t('admin.lookup.promptTitle')}
            message={t('admin.lookup.promptMessage')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
});
