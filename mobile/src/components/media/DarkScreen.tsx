import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_HEADER_FONT_SCALE } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/ui/useTheme';

interface DarkScreenProps extends PropsWithChildren {
  title: string;
  /** One `IconButton`, or two beside a short title. */
  action?: ReactNode;
  onClose: () => void;
}

/** A screen that is dark in both colour schemes, under a bar with a close button. */
export function DarkScreen({ title, action, onClose, children }: DarkScreenProps): ReactElement {
  const { t } = useTranslation();
  // A notification can open another screen above this one.
  const isFocused = useIsFocused();

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen>
        <Row style={styles.bar}>
          <Row style={styles.side}>
            <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
          </Row>
          <Text
            role="heading"
            aria-live="polite"
            variant="bodyStrong"
            isCentered
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <Row style={[styles.side, styles.actions]}>{action}</Row>
        </Row>
        {children}
      </Screen>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: SPACING.sm },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE },
  title: { flexShrink: 1 },
  actions: { justifyContent: 'flex-end' },
});
