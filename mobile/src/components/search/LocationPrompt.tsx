import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeSections } from '@/components/home/HomeSections';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { usePositionRequest } from '@/hooks/search/useDevicePosition';
import { followDevicePosition } from '@/store/searchArea';

/** Replaces the results while there is neither a position nor a picked area. */
export function LocationPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestPosition, isLocating } = usePositionRequest(followDevicePosition);
  return (
    <ScrollContent>
      <HomeSections />
      <EmptyState
        artwork="map"
        title={t('search.location.missingTitle')}
        message={t('search.location.missingMessage')}
        action={{
          label: t('search.location.pickOnMap'),
          onPress: () => navigation.navigate('AreaPicker'),
        }}
      />
      <Button
        variant="link"
        isCompact
        icon="navigate"
        label={t('search.location.useCurrent')}
        isLoading={isLocating}
        onPress={requestPosition}
      />
    </ScrollContent>
  );
}
