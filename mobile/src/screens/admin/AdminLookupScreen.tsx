import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LookupResults } from '@/components/admin/LookupResults';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { MAX_STAFF_QUERY_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/ui/useDebouncedValue';
import { trimLookupText } from '@/utils/lookup';

// The length of the longest e-mail address.

export function AdminLookupScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchTerm = trimLookupText(useDebouncedValue(searchText));

  return (
    <Screen>
      <TabHeader title={t('common.tabs.AdminLookup')} />
      <View style={styles.search}>
        <SearchField
          placeholder={t('admin.lookup.search')}
          value={searchText}
          maxLength={MAX_STAFF_QUERY_LENGTH}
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
