import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useDirection } from '@/hooks/ui/useDirection';
import { createThemedStyles } from '@/hooks/ui/useTheme';

const BAR_HEIGHTS = [14, 30, 20, 36];

export function Wordmark(): ReactElement {
  const styles = useStyles();
  // A right-to-left row would mirror the mark.
  const isRightToLeft = useDirection() === 'rtl';
  return (
    <Row gap="md">
      <Row gap="xs" style={isRightToLeft && styles.reversed}>
        {BAR_HEIGHTS.map((height) => (
          <View key={height} style={[styles.bar, { height }]} />
        ))}
      </Row>
      <Text variant="display" allowFontScaling={false}>
        Jangwa
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  reversed: { flexDirection: 'row-reverse' },
  bar: { width: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
