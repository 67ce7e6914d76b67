import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeacherReview } from '@/api/generated';
import { TranslatedText } from '@/components/translation/TranslatedText';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';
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
  const lessons = review.lessonCount > 0 && t('review.lessonCount', { count: review.lessonCount });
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
            {joinDetails(t(`common.subjects.${review.subject}`), lessons, month)}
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
      {review.text !== '' && (
        // The list recycles rows, and the key resets "Show original".
        <TranslatedText key={review.id} text={review.text} translation={review.translation} />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  review: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  name: { flexShrink: 1 },
  reportButton: { marginHorizontal: -SPACING.sm },
}));
