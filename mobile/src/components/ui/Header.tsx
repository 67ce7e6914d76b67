import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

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

/** The bar of a screen that was pushed on the stack. */
export function Header({ title, trailing }: HeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <BackButton />
      <Column isFlexible>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
      </Column>
      <Row style={styles.trailing}>{trailing}</Row>
    </Row>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, trailing }: HeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.tabHeader}>
      <Column isFlexible>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingStart: SPACING.sm, paddingEnd: SPACING.gutter },
  trailing: { maxWidth: '45%', marginStart: SPACING.sm },
  tabHeader: { minHeight: 52, paddingTop: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
