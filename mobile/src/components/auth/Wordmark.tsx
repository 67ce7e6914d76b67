import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

const BAR_HEIGHTS = [14, 30, 20, 36];

export function Wordmark(): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md">
      <Row gap="xs">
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
  bar: { width: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
