import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Subject } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

interface TypedSubjectBarProps {
  subject: Subject;
  onSearchAsName: () => void;
}

/** Says that the search text was read as a subject, and lets the user correct that. */
export function TypedSubjectBar({ subject, onSearchAsName }: TypedSubjectBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isWrapping style={styles.bar}>
      <Text variant="control" color="textSecondary" aria-live="polite">
        {t('search.typedSubject', { subject: t(`common.subjects.${subject}`) })}
      </Text>
      <Button
        variant="link"
        isCompact
        label={t('search.searchNamesInstead')}
        onPress={onSearchAsName}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
});
