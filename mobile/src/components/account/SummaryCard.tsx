import type { ReactElement } from 'react';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ArtworkName } from '@/constants/artwork';

interface SummaryCardProps {
  title: string;
  message: string;
  artwork: ArtworkName;
}

/** States the main point of a screen, above its details. */
export function SummaryCard({ title, message, artwork }: SummaryCardProps): ReactElement {
  return (
    <Card variant="tinted">
      <AdaptiveRow illustration={<Artwork name={artwork} size={48} />}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </AdaptiveRow>
    </Card>
  );
}
