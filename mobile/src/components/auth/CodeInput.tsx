import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useDirection } from '@/hooks/ui/useDirection';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { CODE_LENGTH, extractCode } from '@/utils/signInCodes';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One box for each digit, under a single invisible input that takes typing, paste and autofill. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRightToLeft = useDirection() === 'rtl';
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <Row aria-hidden gap="sm" style={isRightToLeft && styles.leftToRight}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              hasError && styles.errorBox,
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.verify.codeLabel')}
        value={code}
        // A permanent limit would cut a pasted "012 345".
        maxLength={code.length === CODE_LENGTH ? CODE_LENGTH : undefined}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  leftToRight: { flexDirection: 'row-reverse' },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.background },
  errorBox: { borderColor: colors.error },
  input: {
    color: 'transparent',
    // iOS sends no touches, and so offers no Paste, to a view whose opacity is 0.01 or less.
    opacity: 0.02,
    // The text is so narrow that a tap always puts the cursor after it.
    fontSize: 1,
  },
}));
