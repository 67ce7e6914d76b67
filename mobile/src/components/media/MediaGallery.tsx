import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import type { GalleryItem } from '@/utils/media';

import { MediaGrid } from './MediaGrid';
import { MediaThumbnail } from './MediaThumbnail';

interface MediaGalleryProps<Item> {
  items: Item[];
  /** Limits the thumbnails. The viewer still pages through all of `items`. */
  visibleCount?: number;
  /** With captions there are two wide columns instead of three square ones. */
  renderCaption?: (item: Item) => ReactElement;
}

/** Thumbnails, each of which opens the viewer. */
export function MediaGallery<Item extends GalleryItem>({
  items,
  visibleCount,
  renderCaption,
}: MediaGalleryProps<Item>): ReactElement {
  const { getItemLabel } = useFormatters();
  const navigation = useNavigation();

  return (
    <MediaGrid columnCount={renderCaption ? 2 : 3}>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={item.media.fileKey}>
          <Touchable
            aria-label={getItemLabel(item)}
            onPress={() => navigation.navigate('MediaViewer', { items, initialIndex: index })}
          >
            <MediaThumbnail
              media={item.media}
              isConfidential={item.isConfidential}
              style={renderCaption && styles.captionedThumbnail}
            />
          </Touchable>
          {renderCaption?.(item)}
        </Fragment>
      ))}
    </MediaGrid>
  );
}

const styles = StyleSheet.create({
  captionedThumbnail: { width: '100%', aspectRatio: 1.45, marginBottom: SPACING.xs },
});
