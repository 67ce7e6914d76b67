import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffReview } from '@/api/generated';
import { Stars } from '@/components/review/Stars';
import { TranslatedText } from '@/components/translation/TranslatedText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function ReviewCard({ review }: { review: StaffReview }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Card>
      <Row gap="sm" isWrapping>
        <Stars value={review.stars} />
        <Text variant="caption" color="textSecondary">
          {formatDateTime(review.createdAt)}
        </Text>
        {review.hiddenAt !== null && (
          <Badge tone="warning" icon="eye-off" label={t('admin.hideReview.hidden')} />
        )}
      </Row>
      {review.text !== '' && (
        <TranslatedText selectable text={review.text} translation={review.translation} />
      )}
    </Card>
  );
}
