import type { PropsWithChildren, ReactElement } from 'react';

import type { MediaView, TextTranslation } from '@/api/generated';
import { MediaGallery } from '@/components/media/MediaGallery';
import { TranslatedText } from '@/components/translation/TranslatedText';
import { Card } from '@/components/ui/Card';

interface ContentCopyCardProps extends PropsWithChildren {
  text: string | null;
  translation?: TextTranslation;
  media: MediaView | null;
}

/** A report's copy of some content. Renders nothing once there is nothing to show. */
export function ContentCopyCard({
  text,
  translation,
  media,
  children,
}: ContentCopyCardProps): ReactElement | null {
  if (!text && !media && !children) return null;
  return (
    <Card>
      {media && <MediaGallery items={[{ media, isConfidential: true }]} />}
      {text ? <TranslatedText selectable text={text} translation={translation} /> : null}
      {children}
    </Card>
  );
}
