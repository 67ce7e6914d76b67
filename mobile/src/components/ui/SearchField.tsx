import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useDirection } from '@/hooks/ui/useDirection';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  maxLength: number;
  onChangeText: (text: string) => void;
}

/** Paper's `Searchbar` shows screen readers two inert buttons: its icon and its transparent Clear. */
export function SearchField({
  placeholder,
  value,
  maxLength,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={value}
        maxLength={maxLength}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { textAlign }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.actions.clearText')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingStart: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
}));
