import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { closeCallScreen } from '@/store/calls/currentCall';
import { openPhoneSettings } from '@/store/phoneSettings';

/** Replaces the call, which cannot start without a microphone. */
export function MicrophoneDeniedView(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t('call.ended.microphone_denied');
  useAnnouncement(title);
  return (
    <SafeAreaView style={styles.screen}>
      <IconButton
        icon="close"
        color="onDark"
        label={t('common.actions.close')}
        onPress={closeCallScreen}
        style={styles.closeButton}
      />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.iconCircle}>
          <Icon name="mic-off-outline" size={48} color="onDark" />
        </View>
        <Text role="heading" variant="subtitle" color="onDark" isCentered>
          {title}
        </Text>
        <Text color="onDarkSecondary" isCentered>
          {t('call.microphoneDenied')}
        </Text>
      </ScrollView>
      <Button
        variant="accent"
        label={t('common.actions.openSettings')}
        onPress={() => {
          openPhoneSettings();
          closeCallScreen();
        }}
        style={styles.settingsButton}
      />
    </SafeAreaView>
  );
}

/** Appears within the call, which continues without the camera. */
export function CameraDeniedNotice(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t('call.cameraDenied');
  useAnnouncement(message);
  return (
    <Row gap="md" isWrapping style={styles.notice}>
      <Text variant="caption" color="onDark" style={styles.noticeMessage}>
        {message}
      </Text>
      <Button
        variant="accent"
        isCompact
        label={t('common.actions.openSettings')}
        onPress={openPhoneSettings}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  closeButton: { margin: SPACING.sm },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  iconCircle: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.darkControl,
  },
  settingsButton: { margin: SPACING.gutter },
  notice: {
    marginHorizontal: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.darkControl,
  },
  noticeMessage: { flexGrow: 1, flexBasis: 140 },
}));
