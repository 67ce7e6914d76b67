import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** One result of the staff action that a sheet confirms. */
export function Consequence({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="md" style={styles.consequence}>
      <Icon name={icon} color="textSecondary" />
      <Column isFlexible>
        <Text>{text}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  consequence: { alignItems: 'flex-start' },
});
