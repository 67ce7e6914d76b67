import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';

import { SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { useRouteChange } from '@/hooks/ui/useRouteChange';
import { confirmDiscard } from '@/store/confirmation';
import { registerOpenModal } from '@/store/modals';

import { MAX_HEADER_FONT_SCALE } from './Header';
import { IconButton } from './IconButton';
import { SheetBody } from './SheetBody';
import { SheetFrame } from './SheetFrame';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays visible below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** Asks before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean;
  onClose: () => void;
}

/** A `Sheet` that covers its parent, for a caller that is already above every screen. */
export function InlineSheet({
  title,
  subtitle,
  footer,
  hasUnsavedChanges,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();

  function handleDismiss(): void {
    if (hasUnsavedChanges) confirmDiscard(onClose);
    else onClose();
  }

  useBackButton(handleDismiss);
  useRouteChange(handleDismiss);
  useEffect(() => {
    Keyboard.dismiss();
    return registerOpenModal();
  }, []);

  const header = (
    <Row style={styles.header}>
      <Column isFlexible style={styles.titles}>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <IconButton icon="close" label={t('common.actions.close')} onPress={handleDismiss} />
    </Row>
  );

  return (
    <SheetFrame label={title} header={header} onDismiss={handleDismiss}>
      <SheetBody>{children}</SheetBody>
      {footer ? (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      ) : null}
    </SheetFrame>
  );
}

/** A bottom sheet above every screen, open while it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Portal>
      <InlineSheet {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-start',
    paddingTop: SPACING.xs,
    paddingStart: SPACING.gutter,
    paddingEnd: SPACING.sm,
  },
  titles: { paddingVertical: 9 },
  footer: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
