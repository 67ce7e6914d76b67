import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { Interpretation } from '@/utils/searchText';

interface InterpretationBarProps {
  interpretation: Interpretation;
  onSearchAsName: () => void;
}

/** Says which subject and age group the search text was read as, and lets the user correct that. */
export function InterpretationBar({
  interpretation: { subject, ageGroup, unmatchedName },
  onSearchAsName,
}: InterpretationBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  if (!subject && !ageGroup) return null;

  const description = joinDetails(
    subject && t('search.typedSubject', { subject: t(`common.subjects.${subject}`) }),
    ageGroup && t(`common.ageGroups.${ageGroup}`),
    unmatchedName && t('search.unmatchedName', { name: unmatchedName }),
  );
  return (
    <Row isWrapping style={styles.bar}>
      <Text variant="control" color="textSecondary" aria-live="polite">
        {description}
      </Text>
      {!unmatchedName && (
        <Button
          variant="link"
          isCompact
          label={t('search.searchNamesInstead')}
          onPress={onSearchAsName}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
});
