import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clamp } from 'react-native-reanimated';

import type { MediaView } from '@/api/generated';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';

import { MessageTouchable } from './MessageTouchable';

interface MessageAttachmentProps {
  media: MediaView;
  onOpenOptions: () => void;
}

// A panorama or a long screenshot is cropped to this range.
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

function calculateAspectRatio({ width, height }: MediaView): number {
  if (!width || !height) return 1;
  return clamp(width / height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
}

export function MessageAttachment({ media, onOpenOptions }: MessageAttachmentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <MessageTouchable
      aria-label={t(`media.kinds.${media.kind}`)}
      onPress={() => navigation.navigate('MediaViewer', { items: [{ media }], initialIndex: 0 })}
      onOpenOptions={onOpenOptions}
    >
      <MediaThumbnail
        media={media}
        style={{ width: '100%', aspectRatio: calculateAspectRatio(media) }}
      />
    </MessageTouchable>
  );
}
