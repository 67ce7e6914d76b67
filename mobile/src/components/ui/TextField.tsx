import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useDirection } from '@/hooks/ui/useDirection';
import { useColors } from '@/hooks/ui/useTheme';

import { SectionLabel } from './SectionLabel';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'label' | 'error' | 'ref' | 'onFocus' | 'onBlur'
> {
  label: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Unlike `maxLength` it never cuts pasted text, so also validate the length. */
  characterLimit?: number;
  onBlur?: () => void;
  ref?: Ref<NativeTextInput>;
}

// A single-line field shows its counter only from this fraction of `characterLimit`.
const COUNTER_THRESHOLD_RATIO = 0.8;

/** An underlined field, or an outlined box when `multiline`. */
export function TextField({
  label,
  error,
  hint,
  characterLimit,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  const { multiline, value = '' } = inputProps;
  const note = error ?? hint;
  const noteColor: ColorName = error ? 'error' : 'textSecondary';
  const hasCounter =
    characterLimit !== undefined &&
    (multiline || value.length >= characterLimit * COUNTER_THRESHOLD_RATIO);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column>
      <SectionLabel text={label} color={isFocused && !error ? 'accentText' : noteColor} />
      <TextInput
        accessibilityLabel={label}
        mode={multiline ? 'outlined' : 'flat'}
        error={error !== undefined}
        underlineColor={colors.outline}
        activeUnderlineColor={colors.accent}
        activeOutlineColor={colors.accent}
        style={[styles.input, multiline && styles.multilineInput]}
        contentStyle={[{ textAlign }, multiline && styles.multilineContent]}
        underlineStyle={!isFocused && styles.underline}
        outlineStyle={styles.outline}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...inputProps}
      />
      <Row gap="md" style={styles.notes}>
        <Column isFlexible>
          {note ? (
            <Text variant="caption" color={noteColor}>
              {note}
            </Text>
          ) : null}
        </Column>
        {hasCounter && (
          <Text variant="caption" color={value.length > characterLimit ? 'error' : 'textSecondary'}>
            {`${value.length}/${characterLimit}`}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: 'transparent', paddingHorizontal: 0, fontSize: 17 },
  multilineInput: { marginTop: SPACING.sm, fontSize: 15, lineHeight: 23 },
  multilineContent: { minHeight: 112, paddingTop: SPACING.md, paddingBottom: SPACING.md },
  // Paper halves it, which leaves an empty field almost invisible.
  underline: { transform: [{ scaleY: 1 }] },
  outline: { borderRadius: RADIUS.lg },
  notes: { alignItems: 'flex-start', marginTop: SPACING.xs },
});
