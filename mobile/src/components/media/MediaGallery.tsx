import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsWindowNarrow } from '@/hooks/ui/useIsWindowNarrow';
import type { GalleryItem } from '@/utils/media';

import { MediaGrid } from './MediaGrid';
import { MediaThumbnail } from './MediaThumbnail';

interface MediaGalleryProps<Item> {
  items: Item[];
  /** Limits the thumbnails. The viewer still pages through all of `items`. */
  visibleCount?: number;
  /** With captions the thumbnails are wide, and fewer to a row. */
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
  const captionedColumnCount = useIsWindowNarrow() ? 1 : 2;

  return (
    <MediaGrid columnCount={renderCaption ? captionedColumnCount : 3}>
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
