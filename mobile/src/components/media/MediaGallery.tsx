import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { type GalleryItem, getItemLabel } from '@/utils/media';

import { MediaGrid } from './MediaGrid';
import { MediaThumbnail } from './MediaThumbnail';

/** Three columns of thumbnails, each of which opens the viewer. */
export function MediaGallery({ items }: { items: GalleryItem[] }): ReactElement {
  const navigation = useNavigation();

  return (
    <MediaGrid>
      {items.map((item, index) => (
        <Touchable
          key={item.media.fileKey}
          aria-label={getItemLabel(item)}
          onPress={() => navigation.navigate('MediaViewer', { items, initialIndex: index })}
        >
          <MediaThumbnail media={item.media} isConfidential={item.isConfidential} />
        </Touchable>
      ))}
    </MediaGrid>
  );
}
