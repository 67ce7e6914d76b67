import type { PropsWithChildren, ReactElement } from 'react';

import type { MediaView } from '@/api/generated';
import { MediaGallery } from '@/components/media/MediaGallery';
import { Card } from '@/components/ui/Card';
import { UserText } from '@/components/ui/UserText';

interface ContentCopyCardProps extends PropsWithChildren {
  text: string | null;
  media: MediaView | null;
}

/** A report's copy of some content. Renders nothing once there is nothing to show. */
export function ContentCopyCard({
  text,
  media,
  children,
}: ContentCopyCardProps): ReactElement | null {
  if (!text && !media && !children) return null;
  return (
    <Card>
      {media && <MediaGallery items={[{ media, isConfidential: true }]} />}
      {text ? <UserText selectable text={text} /> : null}
      {children}
    </Card>
  );
}
