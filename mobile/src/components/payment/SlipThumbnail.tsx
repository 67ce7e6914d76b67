import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaView } from '@/api/generated';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { Artwork } from '@/components/ui/Artwork';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TINTS } from '@/constants/theme';

interface SlipThumbnailProps {
  slip: MediaView | null;
  width: number;
}

/** Opens the slip in the viewer. Without a slip it shows artwork. */
export function SlipThumbnail({ slip, width }: SlipThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!slip) {
    return (
      <View style={[styles.frame, styles.placeholder, { width }]}>
        <Artwork name="receipt" size={width * 0.7} />
      </View>
    );
  }

  const caption = t('payment.claim.slip');
  const items = [{ media: slip, caption, isConfidential: true }];
  return (
    <Touchable
      aria-label={caption}
      onPress={() => navigation.navigate('MediaViewer', { items, initialIndex: 0 })}
    >
      <MediaThumbnail media={slip} isConfidential style={[styles.frame, { width }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 0.75, borderRadius: RADIUS.md },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: TINTS.sky },
});
