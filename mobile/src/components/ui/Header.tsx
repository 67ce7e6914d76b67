import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** A badge or labelled button. It drops below the title when the two do not fit on one line. */
  trailing?: ReactNode;
  /** An icon button, which stays at the end of the bar. */
  action?: ReactNode;
}

// A header does not scroll, so its title grows less than the content, as in the phone's own apps.
export const MAX_HEADER_FONT_SCALE = 1.35;
const MAX_TAB_HEADER_FONT_SCALE = 1.1;

export function BackButton({ variant }: { variant?: 'filled' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      variant={variant}
      label={t('common.actions.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

function TitleLine({ children }: PropsWithChildren): ReactElement {
  return (
    <Row isFlexible isWrapping style={styles.titleLine}>
      {children}
    </Row>
  );
}

/** The bar of a screen that was pushed on the stack. */
export function Header({ title, trailing, action }: HeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <BackButton />
      <TitleLine>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {trailing}
      </TitleLine>
      {action}
    </Row>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, trailing, action }: HeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.tabHeader}>
      <TitleLine>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TAB_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {trailing}
      </TitleLine>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    paddingVertical: SPACING.xs,
    paddingStart: SPACING.sm,
    paddingEnd: SPACING.gutter,
  },
  tabHeader: { minHeight: 52, paddingTop: SPACING.sm, paddingHorizontal: SPACING.gutter },
  titleLine: { justifyContent: 'space-between', columnGap: SPACING.sm },
  title: { flexShrink: 1 },
});
