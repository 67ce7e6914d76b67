import type { ReactElement, ReactNode } from 'react';
import { Linking, StyleSheet, Text as NativeText } from 'react-native';

import { showError } from '@/api/errors';
import type { ColorName } from '@/constants/theme';
import { detectTextDirection } from '@/locales/textDirection';
import { splitTextAtLinks } from '@/utils/textLinks';

import { Text } from './Text';

interface UserTextProps {
  text: string;
  color?: ColorName;
  numberOfLines?: number;
  selectable?: boolean;
  /** Makes web addresses pressable. */
  hasLinks?: boolean;
  /** A link takes the touch from the control around it. */
  onLinkLongPress?: () => void;
}

function renderLinkedText(text: string, onLongPress?: () => void): ReactNode {
  const segments = splitTextAtLinks(text);
  if (segments.length === 1) return text;
  return segments.map(({ text: segmentText, url }, index) =>
    url === null ? (
      segmentText
    ) : (
      <NativeText
        key={index}
        style={styles.link}
        onLongPress={onLongPress}
        onPress={() => void Linking.openURL(url).catch(showError)}
      >
        {segmentText}
      </NativeText>
    ),
  );
}

/** What a user wrote, in its own direction rather than that of the interface. */
export function UserText({
  text,
  hasLinks,
  onLinkLongPress,
  ...textProps
}: UserTextProps): ReactElement {
  // Right to left would reverse the groups of a phone number, which has no letter.
  const writingDirection = detectTextDirection(text) ?? 'ltr';
  return (
    <Text style={{ writingDirection }} {...textProps}>
      {hasLinks ? renderLinkedText(text, onLinkLongPress) : text}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
