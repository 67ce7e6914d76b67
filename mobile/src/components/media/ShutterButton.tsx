import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface ShutterButtonProps {
  variant: 'photo' | 'record' | 'stop';
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

export function ShutterButton({ variant, label, ...pressProps }: ShutterButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.ring} {...pressProps}>
      <View style={styles[variant]} />
    </Touchable>
  );
}

const DISC_STYLE = { width: 58, height: 58, borderRadius: RADIUS.pill };

const useStyles = createThemedStyles((colors) => ({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderWidth: 3,
    borderColor: colors.onDark,
    borderRadius: RADIUS.pill,
  },
  photo: { ...DISC_STYLE, backgroundColor: colors.onDark },
  record: { ...DISC_STYLE, backgroundColor: colors.recording },
  stop: { width: 28, height: 28, borderRadius: 6, backgroundColor: colors.recording },
}));
