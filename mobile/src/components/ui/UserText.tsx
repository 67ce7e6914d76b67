import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { detectTextDirection } from '@/locales/textDirection';

import { Text } from './Text';

interface UserTextProps {
  text: string;
  color?: ColorName;
  numberOfLines?: number;
  selectable?: boolean;
}

/** What a user wrote, in its own direction rather than that of the interface. */
export function UserText({ text, ...textProps }: UserTextProps): ReactElement {
  // Right to left would reverse the groups of a phone number, which has no letter.
  const writingDirection = detectTextDirection(text) ?? 'ltr';
  return (
    <Text style={{ writingDirection }} {...textProps}>
      {text}
    </Text>
  );
}
