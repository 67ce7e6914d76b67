import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { detectTextDirection } from '@/utils/textDirection';

interface UserTextProps {
  text: string;
  color?: ColorName;
  numberOfLines?: number;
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
