import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showError } from '@/api/errors';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAvatarMutation } from '@/hooks/account/useAvatar';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useUploads } from '@/hooks/media/useUploads';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { requestConfirmation } from '@/store/confirmation';
import type { LocalFile } from '@/utils/media';

import { MediaSourceSheet } from './MediaSourceSheet';
import { UploadList } from './UploadList';

/** The current user's photo. A change is saved at once. */
export function AvatarEditor(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useCurrentUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const avatarMutation = useAvatarMutation();
  const uploadQueue = useUploads({
    purpose: 'avatar',
    onUploaded: (media) => avatarMutation.mutateAsync(media.fileKey),
  });

  function handlePick(files: LocalFile[]): void {
    uploadQueue.uploads.forEach(uploadQueue.cancelUpload);
    uploadQueue.startUploads(files);
  }

  function handleRemove(): void {
    setIsSheetOpen(false);
    requestConfirmation({
      title: t('media.avatar.removeTitle'),
      message: t('media.avatar.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
      onConfirm: () => avatarMutation.mutate(null, { onError: showError }),
    });
  }

  return (
    <Column gap="sm">
      <Touchable requiresNetwork onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <View>
          <Avatar user={user} size={96} />
          <View style={styles.cameraBadge}>
            <Icon name="camera" size={16} color="background" />
          </View>
        </View>
        <Text variant="control" color="accentText">
          {user.avatarUrl ? t('media.avatar.change') : t('media.avatar.add')}
        </Text>
      </Touchable>
      <UploadList queue={uploadQueue} />
      {isSheetOpen && (
        <MediaSourceSheet
          purpose="avatar"
          onPick={handlePick}
          onClose={() => setIsSheetOpen(false)}
        >
          {user.avatarUrl !== null && (
            <ListRow
              icon="trash-outline"
              title={t('media.avatar.remove')}
              isDestructive
              onPress={handleRemove}
            />
          )}
        </MediaSourceSheet>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm },
  cameraBadge: {
    position: 'absolute',
    end: -SPACING.xs,
    bottom: -SPACING.xs,
    padding: SPACING.sm,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
