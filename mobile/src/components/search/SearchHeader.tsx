import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { MAX_HEADER_FONT_SCALE, TabHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_TEACHER_QUERY_LENGTH } from '@/constants/limits';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useHasPickedPoint, useSearchOrigin } from '@/store/searchArea';
import { useSearchFilters } from '@/store/searchFilters';
import { listActiveFilters } from '@/utils/searchFilters';

import { FilterSheet } from './FilterSheet';

interface SearchHeaderProps {
  text: string;
  onChangeText: (text: string) => void;
}

function AreaButton(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const navigation = useNavigation();
  const distance = formatDistance(useSearchFilters().radiusKm);
  const hasOrigin = useSearchOrigin() !== null;
  const areaKey = useHasPickedPoint() ? 'search.area.nearPin' : 'search.area.nearYou';
  return (
    <Touchable onPress={() => navigation.navigate('AreaPicker')} style={styles.areaButton}>
      <Icon name="location" size={16} color="accentText" />
      <Text
        variant="control"
        color="accentText"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.areaLabel}
      >
        {hasOrigin ? t(areaKey, { distance }) : t('search.area.title')}
      </Text>
      <Icon name="chevron-down" size={14} color="accentText" />
    </Touchable>
  );
}

function FilterButton(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = listActiveFilters(useSearchFilters()).length;
  return (
    <>
      <IconButton
        variant="outlined"
        icon="options-outline"
        label={count > 0 ? t('search.filters.active', { count }) : t('search.filters.title')}
        badgeCount={count}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <FilterSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function SearchHeader({ text, onChangeText }: SearchHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TabHeader title={t('search.title')} action={<NotificationBell />} />
      <AreaButton />
      <Row gap="sm" style={styles.searchRow}>
        <Column isFlexible>
          <SearchField
            placeholder={t('search.placeholder')}
            value={text}
            maxLength={MAX_TEACHER_QUERY_LENGTH}
            onChangeText={onChangeText}
          />
        </Column>
        <FilterButton />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  areaButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    marginTop: -SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
  areaLabel: { flexShrink: 1 },
  searchRow: { paddingHorizontal: SPACING.gutter },
});
