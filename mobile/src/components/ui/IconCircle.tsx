import type { ReactElement } from 'react';
import { Avatar } from 'react-native-paper';

import { type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useTheme';

import { Icon, type IconName } from './Icon';

export interface IconCircleProps {
  icon: IconName;
  tone: Tone;
}

export function IconCircle({ icon, tone }: IconCircleProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Avatar.Icon
      size={44}
      icon={() => <Icon name={icon} size={20} color={foreground} />}
      style={{ backgroundColor: colors[background] }}
    />
  );
}
