import type { ReactElement } from 'react';
import { Switch as PaperSwitch } from 'react-native-paper';

import { useColors } from '@/hooks/ui/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchState {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

export function Switch({
  label,
  isOn,
  onChange,
  disabled,
}: SwitchState & { label: string }): ReactElement {
  const colors = useColors();
  return (
    <PaperSwitch
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      disabled={disabled}
      color={colors.onDark}
      thumbColor={colors.onDark}
      trackColor={{ true: colors.accent, false: colors.outline }}
    />
  );
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  ...switchState
}: SwitchState & Pick<ListRowProps, 'title' | 'subtitle' | 'icon'>): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={<Switch label={title} {...switchState} />}
    />
  );
}
