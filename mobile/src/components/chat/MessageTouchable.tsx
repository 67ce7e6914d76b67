import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable, type TouchableProps } from '@/components/ui/Touchable';

interface MessageTouchableProps extends TouchableProps {
  onOpenOptions: () => void;
}

/** Opens a message's options on a long press, a screen reader's action, or by default a tap. */
export function MessageTouchable({
  onOpenOptions,
  ...touchableProps
}: MessageTouchableProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityActions={[{ name: 'longpress', label: t('chat.message.options') }]}
      onAccessibilityAction={onOpenOptions}
      onLongPress={onOpenOptions}
      onPress={onOpenOptions}
      {...touchableProps}
    />
  );
}
