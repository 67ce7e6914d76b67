import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Language } from '@/api/generated';
import { type ColorName, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useLanguage } from '@/store/language';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionLabelProps {
  text: string;
  color?: ColorName;
  role?: 'heading';
}

interface SectionHeaderProps {
  title: string;
  /** Drops below the title when the two do not fit on one line. */
  action?: ReactNode;
}

// Letter spacing separates Thai marks from their consonants and breaks joined Arabic letters.
const CASELESS_LANGUAGES: Language[] = ['th', 'zh', 'ja', 'ar'];

export function SectionLabel({
  text,
  color = 'textSecondary',
  role,
}: SectionLabelProps): ReactElement {
  const isCaseless = CASELESS_LANGUAGES.includes(useLanguage());
  return (
    <Text
      role={role}
      variant="label"
      color={color}
      style={isCaseless ? styles.caseless : styles.capitals}
    >
      {text}
    </Text>
  );
}

/** The heading of a section of a screen, with the space above and below it. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row isWrapping style={styles.header}>
      <Column style={styles.title}>
        <SectionLabel text={title} role="heading" />
      </Column>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  capitals: { letterSpacing: 0.6, textTransform: 'uppercase' },
  caseless: { fontSize: 13, lineHeight: 20 },
  header: {
    alignContent: 'center',
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: SPACING.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
