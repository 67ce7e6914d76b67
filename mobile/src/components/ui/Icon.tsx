import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useDirection } from '@/hooks/ui/useDirection';
import { useColors } from '@/hooks/ui/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const DIRECTIONAL_ICON_NAME = /^(chevron|arrow)-(back|forward|undo|redo)|^log-out/;

export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON_NAME.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

/** Marks a row or card that opens something. */
export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" size={18} color="textSecondary" />;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
