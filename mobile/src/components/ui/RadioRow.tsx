import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'requiresNetwork'
> {
  isSelected: boolean;
  onSelect: () => void;
}

/** Paper's `RadioButton.Item` takes only a label: no subtitle, icon or logo. */
export function RadioRow({
  isSelected,
  onSelect,
  requiresNetwork,
  ...rowProps
}: RadioRowProps): ReactElement {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} color="accentText" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="textSecondary" />
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      requiresNetwork={requiresNetwork}
    >
      <ListRow {...rowProps} indicator={indicator} />
    </Touchable>
  );
}
