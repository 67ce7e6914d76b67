import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { NotificationItem } from '@/api/generated';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';

import { NotificationIcon } from './NotificationIcon';

interface NotificationBannerProps {
  notification: NotificationItem;
  onPress: () => void;
  onDismiss: () => void;
}

const DISPLAY_DURATION_MS = 5000;

export function NotificationBanner({
  notification: { kind, title, body },
  onPress,
  onDismiss,
}: NotificationBannerProps): ReactElement {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const swipeGesture = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(onDismiss);
  const handleTimeout = useEffectEvent(onDismiss);

  useAnnouncement(joinDetails(title, body));
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View
        testID="notification-banner"
        entering={FadeInUp}
        exiting={FadeOutUp}
        style={[styles.banner, { top: insets.top + SPACING.sm }]}
      >
        <Touchable onPress={onPress} style={styles.content}>
          <NotificationIcon kind={kind} />
          <Column isFlexible>
            <Text variant="bodyStrong" color="onDark" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="onDarkSecondary" numberOfLines={3}>
              {body}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon="close"
          color="onDarkSecondary"
          label={t('notifications.dismiss')}
          onPress={onDismiss}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: SPACING.xs,
    // Separates the banner from a totals card below it.
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.totalsCard,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingStart: SPACING.md,
  },
}));
