import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Portal } from 'react-native-paper';

import type { PickRequest } from '@/adapters/mediaPicker';
import { showError } from '@/api/errors';
import type { MediaKind, MediaPurpose } from '@/api/generated';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorMessage } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { KINDS_BY_PURPOSE, MAX_MEGABYTES, MAX_VIDEO_SECONDS } from '@/constants/media';
import {
  type PickResult,
  requestRecordingAccess,
  usePickFilesMutation,
} from '@/hooks/media/useMediaPicker';
import { showSnackbar } from '@/store/snackbar';
import type { LocalFile } from '@/utils/media';

import { VideoCamera } from './VideoCamera';

// A slip is always in the photo library, where the bank's app saved it.
type SourcePurpose = Exclude<MediaPurpose, 'payment_slip'>;

interface MediaSourceSheetProps extends PropsWithChildren {
  purpose: SourcePurpose;
  maxCount?: number;
  onPick: (files: LocalFile[]) => void;
  onClose: () => void;
}

type OptionName = 'takePhoto' | 'recordVideo' | 'library' | 'files';

const OPTION_ICONS: Record<OptionName, IconName> = {
  takePhoto: 'camera-outline',
  recordVideo: 'videocam-outline',
  library: 'images-outline',
  files: 'folder-open-outline',
};

const OPTION_NAMES_BY_PURPOSE: Record<SourcePurpose, OptionName[]> = {
  avatar: ['takePhoto', 'library'],
  portfolio: ['takePhoto', 'recordVideo', 'library'],
  // `DocumentCamera` takes the photos of documents.
  document: ['library', 'files'],
  chat: ['takePhoto', 'recordVideo', 'library'],
  lesson_note: ['takePhoto', 'recordVideo', 'library', 'files'],
};

/** Picks files that are ready to upload, then closes. `children` are further rows. */
export function MediaSourceSheet({
  purpose,
  maxCount = 1,
  onPick,
  onClose,
  children,
}: MediaSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const pickMutation = usePickFilesMutation();
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);
  const errorMessage = pickMutation.data?.errorMessages.join('\n');

  function handleResult({ files, errorMessages }: PickResult): void {
    if (files.length === 0) return;
    if (errorMessages.length > 0) showSnackbar(errorMessages.join('\n'));
    onPick(files);
    onClose();
  }

  function openPicker(source: PickRequest['source'], kinds: MediaKind[]): void {
    const request = { source, kinds, maxCount, hasSquareCrop: purpose === 'avatar' };
    pickMutation.mutate(request, { onSuccess: handleResult });
  }

  function handleOptionPress(name: OptionName): void {
    if (pickMutation.isPending) return;
    if (name === 'recordVideo') requestRecordingAccess().then(setIsRecorderOpen, showError);
    else if (name === 'takePhoto') openPicker('camera', ['photo']);
    else openPicker(name, KINDS_BY_PURPOSE[purpose]);
  }

  if (isRecorderOpen) {
    return (
      <Portal>
        <VideoCamera
          onCapture={(file) => handleResult({ files: [file], errorMessages: [] })}
          onClose={onClose}
        />
      </Portal>
    );
  }

  const videoLimits = t('media.videoLimits', {
    seconds: MAX_VIDEO_SECONDS,
    megabytes: MAX_MEGABYTES.video,
  });

  return (
    <Sheet
      title={t(`media.sourceTitles.${purpose}`)}
      subtitle={KINDS_BY_PURPOSE[purpose].includes('video') ? videoLimits : undefined}
      footer={pickMutation.isPending && <ActivityIndicator aria-label={t('media.preparing')} />}
      onClose={onClose}
    >
      <ErrorMessage message={errorMessage} />
      {OPTION_NAMES_BY_PURPOSE[purpose].map((name) => (
        <ListRow
          key={name}
          icon={OPTION_ICONS[name]}
          title={t(`media.sources.${name}`)}
          onPress={() => handleOptionPress(name)}
        />
      ))}
      {children}
    </Sheet>
  );
}
