import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PortfolioItemView } from '@/api/generated';
import { MediaGallery } from '@/components/media/MediaGallery';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';

import { PortfolioItemSheet } from './PortfolioItemSheet';

export function PortfolioGrid({ items }: { items: PortfolioItemView[] }): ReactElement {
  const { t } = useTranslation();
  const { getItemLabel } = useFormatters();
  const [editedItem, setEditedItem] = useState<PortfolioItemView | null>(null);

  function renderCaption(item: PortfolioItemView): ReactElement {
    return (
      <Touchable
        aria-label={t('application.portfolio.editLabel', { item: getItemLabel(item) })}
        onPress={() => setEditedItem(item)}
        style={styles.caption}
      >
        <Column isFlexible>
          <Text
            variant="captionStrong"
            color={item.caption ? 'text' : 'accentText'}
            numberOfLines={2}
          >
            {item.caption || t('application.portfolio.addCaption')}
          </Text>
        </Column>
        <Icon name="ellipsis-horizontal" size={20} color="textSecondary" />
      </Touchable>
    );
  }

  return (
    <>
      <MediaGallery items={items} renderCaption={renderCaption} />
      {editedItem && <PortfolioItemSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingEnd: SPACING.sm,
  },
});
