import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { TeacherListItem } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useToggleFavourite } from '@/hooks/search/useFavourites';
import { useDirection } from '@/hooks/ui/useDirection';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { useIsOffline } from '@/store/connectivity';

import { TeacherRow } from './TeacherRow';

function RemoveAction(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column aria-hidden gap="xs" style={styles.action}>
      <Icon name="heart-dislike-outline" color="error" />
      <Text variant="captionStrong" color="error">
        {t('common.actions.remove')}
      </Text>
    </Column>
  );
}

/** A swipe removes the teacher. The row's heart does the same without a gesture. */
export function FavouriteRow({ teacher }: { teacher: TeacherListItem }): ReactElement {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const isRightToLeft = useDirection() === 'rtl';
  const toggleFavourite = useToggleFavourite();
  // Releasing a swipe must not count as a press on the row.
  const [isSwiping, setIsSwiping] = useState(false);
  const renderAction = (): ReactElement => <RemoveAction />;
  return (
    <Swipeable
      enabled={!isOffline}
      renderLeftActions={isRightToLeft ? renderAction : undefined}
      renderRightActions={isRightToLeft ? undefined : renderAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => toggleFavourite(teacher)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
    >
      <TeacherRow teacher={teacher} ignoresPress={isSwiping} />
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginHorizontal: -SPACING.gutter, backgroundColor: colors.errorContainer },
  row: { paddingHorizontal: SPACING.gutter, backgroundColor: colors.background },
  action: { width: 140, alignItems: 'center', justifyContent: 'center' },
}));
