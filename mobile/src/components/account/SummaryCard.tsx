import type { ReactElement } from 'react';

import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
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
      <Row gap="md">
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </Column>
        <Artwork name={artwork} size={48} />
      </Row>
    </Card>
  );
}
