import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { replaceSearchFilters, useSearchFilters } from '@/store/searchFilters';
import { findWiderRadiusKm, isSearchRestricted, type SearchCriteria } from '@/utils/searchFilters';

interface NoResultsProps {
  criteria: SearchCriteria;
  onClearInput: () => void;
}

export function NoResults({ criteria, onClearInput }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const navigation = useNavigation();
  const filters = useSearchFilters();
  const { query: name, radiusKm } = criteria;
  const distance = formatDistance(radiusKm);
  const widerRadiusKm = findWiderRadiusKm(radiusKm);

  const action = widerRadiusKm
    ? {
        label: t('search.empty.widen', { distance: formatDistance(widerRadiusKm) }),
        onPress: () => replaceSearchFilters({ ...filters, radiusKm: widerRadiusKm }),
      }
    : { label: t('search.empty.changeArea'), onPress: () => navigation.navigate('AreaPicker') };

  function clearSearch(): void {
    onClearInput();
    replaceSearchFilters({ radiusKm });
  }

  return (
    <>
      <EmptyState
        artwork="magnifier"
        title={t('search.empty.title')}
        message={
          name
            ? t('search.empty.nameMessage', { name, distance })
            : t('search.empty.message', { distance })
        }
        action={action}
      />
      {isSearchRestricted(criteria) && (
        <Button variant="link" isCompact label={t('search.empty.clear')} onPress={clearSearch} />
      )}
    </>
  );
}
