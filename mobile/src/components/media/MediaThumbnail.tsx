import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING, TINTS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { GalleryItem } from '@/utils/media';
import { formatMinutesAndSeconds } from '@/utils/numberFormatters';

import { MediaImage } from './MediaImage';

interface MediaThumbnailProps extends Pick<GalleryItem, 'media' | 'isConfidential'> {
  /** Sets the size. The default is a square as wide as the parent. */
  style?: StyleProp<ViewStyle>;
}

export function MediaThumbnail({
  media,
  isConfidential,
  style,
}: MediaThumbnailProps): ReactElement {
  const styles = useStyles();
  const isPdf = media.kind === 'pdf';

  return (
    <View aria-hidden style={[styles.frame, isPdf && styles.pdfFrame, style ?? styles.square]}>
      {isPdf ? (
        <Artwork name="scroll" size={56} />
      ) : (
        <MediaImage media={media} isConfidential={isConfidential} variant="thumbnail" />
      )}
      {media.kind !== 'photo' && (
        <Row gap="xs" style={styles.badge}>
          <Icon name={isPdf ? 'document-text' : 'play'} size={11} color="onDark" />
          <Text variant="label" color="onDark">
            {isPdf ? 'PDF' : formatMinutesAndSeconds(media.durationSeconds ?? 0)}
          </Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: colors.divider,
  },
  pdfFrame: { backgroundColor: TINTS.lemon },
  square: { width: '100%', aspectRatio: 1 },
  badge: {
    position: 'absolute',
    start: 6,
    bottom: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.darkOverlay,
  },
}));
