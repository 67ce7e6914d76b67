import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GeoPoint } from '@/api/generated';
import { LocationPicker } from '@/components/map/LocationPicker';
import { DistanceSlider } from '@/components/search/DistanceSlider';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Header, MAX_HEADER_FONT_SCALE } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/types';
import { followDevicePosition, getSearchOrigin, setPickedPoint } from '@/store/searchArea';
import { replaceSearchFilters, useSearchFilters } from '@/store/searchFilters';
import { BANGKOK_CENTER } from '@/utils/maps';

export function AreaPickerScreen({ navigation }: ScreenProps<'AreaPicker'>): ReactElement {
  const { t } = useTranslation();
  const filters = useSearchFilters();
  const [point, setPoint] = useState(() => getSearchOrigin() ?? BANGKOK_CENTER);
  const [radiusKm, setRadiusKm] = useState(filters.radiusKm);

  function returnToSearch(): void {
    replaceSearchFilters({ ...filters, radiusKm });
    navigation.goBack();
  }

  function searchAroundPin(): void {
    setPickedPoint(point);
    returnToSearch();
  }

  function searchAroundDevice(position: GeoPoint): void {
    followDevicePosition(position);
    returnToSearch();
  }

  return (
    <Screen>
      <Header title={t('search.area.title')} />
      <Text
        color="textSecondary"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.explanation}
      >
        {t('search.area.explanation')}
      </Text>
      <LocationPicker
        value={point}
        area={{ center: point, radiusKm }}
        onChange={setPoint}
        onLocate={searchAroundDevice}
      />
      <Footer>
        <DistanceSlider value={radiusKm} onChange={setRadiusKm} />
        <Button label={t('search.area.confirm')} onPress={searchAroundPin} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
