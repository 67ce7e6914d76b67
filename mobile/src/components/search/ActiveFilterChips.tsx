import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useFilterLabels } from '@/hooks/search/useFilterLabels';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { replaceSearchFilters, useSearchFilters } from '@/store/searchFilters';
import { type FilterName, listActiveFilters, removeFilter } from '@/utils/searchFilters';

interface ActiveFilterChipsProps {
  /** The filter that the text of the search field replaces. */
  overriddenFilter: FilterName | undefined;
}

export function ActiveFilterChips({
  overriddenFilter,
}: ActiveFilterChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const filters = useSearchFilters();
  const labels = useFilterLabels(filters);
  const names = listActiveFilters(filters).filter((name) => name !== overriddenFilter);
  if (names.length === 0) return null;

  return (
    <ChipRow style={styles.row}>
      {names.map((name) => (
        <Touchable
          key={name}
          aria-label={t('search.filters.remove', { filter: labels[name] })}
          onPress={() => replaceSearchFilters(removeFilter(filters, name))}
          style={styles.touchArea}
        >
          <Row gap="xs" style={styles.pill}>
            <Text variant="captionStrong" color="accentText">
              {labels[name]}
            </Text>
            <Icon name="close" size={14} color="accentText" />
          </Row>
        </Touchable>
      ))}
    </ChipRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { marginTop: -SPACING.sm },
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
  pill: {
    paddingStart: SPACING.md,
    paddingEnd: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentContainer,
  },
}));
