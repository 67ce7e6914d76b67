import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BankCode } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { BANK_COLORS } from '@/constants/banks';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useTheme';

export function BankIcon({ bankCode }: { bankCode: BankCode | null }): ReactElement {
  const colors = useColors();
  const backgroundColor = bankCode ? BANK_COLORS[bankCode] : colors.divider;
  return (
    <View style={[styles.frame, { backgroundColor }]}>
      <Icon name="business" size={18} color={bankCode ? 'onDark' : 'textSecondary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
});
