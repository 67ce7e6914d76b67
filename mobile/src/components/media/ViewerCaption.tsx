import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TranslationBadge } from '@/components/translation/TranslationBadge';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useTranslatedTexts } from '@/hooks/ui/useTranslatedTexts';
import type { GalleryItem } from '@/utils/media';

export function ViewerCaption({ item }: { item: GalleryItem }): ReactElement {
  const { isolateText } = useFormatters();
  const { caption = '', captionTranslation } = item;
  const texts = useTranslatedTexts(captionTranslation ? [captionTranslation] : []);
  const text = captionTranslation ? texts.getShownText(caption, captionTranslation) : caption;

  return (
    <Column isFlexible gap="xs" style={styles.caption}>
      <Text isCentered>{isolateText(text)}</Text>
      <TranslationBadge texts={texts} />
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: 'center' },
});
