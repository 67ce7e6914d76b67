import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveApiUrl } from '@/api/client';
import type { UserSummary } from '@/api/generated';
import { RADIUS, TINTS } from '@/constants/theme';
import { extractFirstName } from '@/utils/textFormatters';

import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  user: Pick<UserSummary, 'name' | 'avatarUrl'>;
  size: number;
  shape?: 'circle' | 'square';
}

const TINT_VALUES = Object.values(TINTS);
const INITIAL_SIZE_RATIO = 0.4;
// These vowels are written before the consonant that they follow in speech.
const THAI_LEADING_VOWEL = /^[เแโใไ]/;

function getInitial(name: string): string {
  const [initial = ''] = extractFirstName(name).replace(THAI_LEADING_VOWEL, '');
  return initial.toUpperCase();
}

/** A deleted account has no name. */
function Initial({ name, size }: { name: string; size: number }): ReactElement {
  const fontSize = size * INITIAL_SIZE_RATIO;
  if (name === '') return <Icon name="person" size={fontSize} color="onAccent" />;
  return (
    <Text
      variant="heading"
      color="onAccent"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: size }}
    >
      {getInitial(name)}
    </Text>
  );
}

/** A photo or an initial. Paper's photo has no `recyclingKey`, which a recycled list row needs. */
export function Avatar({ user, size, shape = 'circle' }: AvatarProps): ReactElement {
  const tintIndex = (user.name.codePointAt(0) ?? 0) % TINT_VALUES.length;
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? size / 2 : RADIUS.lg,
    backgroundColor: TINT_VALUES[tintIndex],
  };
  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      {user.avatarUrl ? (
        <Image
          source={resolveApiUrl(user.avatarUrl)}
          recyclingKey={user.avatarUrl}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Initial name={user.name} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
