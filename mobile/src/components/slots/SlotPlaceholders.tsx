import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ArtworkName } from '@/constants/artwork';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface SlotMessageProps {
  artwork: ArtworkName;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Explains why there are no starts to show. */
export function SlotMessage({ artwork, message, action }: SlotMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <AdaptiveRow gap="lg" style={styles.message} leading={<Artwork name={artwork} size={44} />}>
      <Text color="textSecondary" aria-live="polite">
        {message}
      </Text>
      {action && <Button {...action} variant="link" isCompact style={styles.action} />}
    </AdaptiveRow>
  );
}

/** A `SlotMessage` that replaces the whole calendar. */
export function CalendarMessage(messageProps: SlotMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t('request.slots.freeTimes')} />
      <SlotMessage {...messageProps} />
    </View>
  );
}

function SkeletonCells({ count, height }: { count: number; height: number }): ReactElement {
  return (
    <Row gap="sm">
      {Array.from({ length: count }, (_, index) => (
        <Column key={index} isFlexible>
          <SkeletonBlock height={height} borderRadius={RADIUS.md} />
        </Column>
      ))}
    </Row>
  );
}

export function SlotSkeleton(): ReactElement {
  const styles = useStyles();
  const label = (
    <View style={styles.label}>
      <SkeletonBlock width="30%" />
    </View>
  );
  return (
    <Column gap="sm">
      {label}
      <SkeletonCells count={6} height={64} />
      {label}
      <SkeletonCells count={4} height={MIN_TOUCH_SIZE} />
      <SkeletonCells count={4} height={MIN_TOUCH_SIZE} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  action: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
  label: { paddingTop: SPACING.gutter, paddingBottom: SPACING.sm },
}));
