import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeacherReview } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/hooks/useTheme';
import { getBangkokDate } from '@/utils/dates';

import { Stars } from './Stars';

interface ReviewRowProps {
  review: TeacherReview;
  onReport: (reviewId: string) => void;
}

export function ReviewRow({ review, onReport }: ReviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, getDisplayName, joinDetails } = useFormatters();
  const styles = useStyles();
  const isOwnReview = useCurrentUser().id === review.author.id;
  const name = getDisplayName(review.author);
  const month = formatDate(getBangkokDate(review.createdAt), 'monthYear');
  return (
    <Column gap="sm" style={styles.review}>
      <Row gap="md">
        <Avatar user={review.author} size={40} />
        <Column isFlexible>
          <Row gap="sm">
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Stars value={review.stars} />
          </Row>
          <Text variant="caption" color="textSecondary">
            {joinDetails(t(`common.subjects.${review.subject}`), month)}
          </Text>
        </Column>
        {!isOwnReview && (
          <IconButton
            icon="ellipsis-horizontal"
            color="textSecondary"
            label={t('review.report', { name })}
            requiresNetwork
            onPress={() => onReport(review.id)}
            style={styles.reportButton}
          />
        )}
      </Row>
      {review.text !== '' && <UserText text={review.text} />}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  review: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  name: { flexShrink: 1 },
  reportButton: { marginHorizontal: -SPACING.sm },
}));
