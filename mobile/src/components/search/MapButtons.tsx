import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface MapButtonsProps {
  /** The loaded teachers who are out of view. */
  outsideCount: number;
  hasNextPage: boolean;
  isLoading: boolean;
  onShowMore: () => void;
  onShowList: () => void;
}

export function MapButtons({
  outsideCount,
  hasNextPage,
  isLoading,
  onShowMore,
  onShowList,
}: MapButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const total = hasNextPage ? `${outsideCount}+` : String(outsideCount);
  return (
    <Row gap="sm" isWrapping style={styles.row}>
      {(outsideCount > 0 || hasNextPage) && (
        <Button
          variant="secondary"
          isCompact
          requiresNetwork={outsideCount === 0}
          icon="expand-outline"
          label={outsideCount > 0 ? t('search.map.outside', { total }) : t('search.map.loadMore')}
          isLoading={isLoading}
          onPress={onShowMore}
          style={styles.moreButton}
        />
      )}
      <Button isCompact icon="list" label={t('search.showList')} onPress={onShowList} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { justifyContent: 'center', paddingHorizontal: SPACING.xs, pointerEvents: 'box-none' },
  moreButton: { backgroundColor: colors.background },
}));
