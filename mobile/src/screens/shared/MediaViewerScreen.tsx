import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DarkScreen } from '@/components/media/DarkScreen';
import { Pager } from '@/components/media/Pager';
import { ViewerCaption } from '@/components/media/ViewerCaption';
import { ViewerPage } from '@/components/media/ViewerPage';
import { MIN_ZOOM, toggleZoom } from '@/components/media/ZoomView';
import { ReportSampleButton } from '@/components/safety/ReportSampleButton';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/types';
import { getAspectRatio } from '@/utils/media';

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>): ReactElement {
  const { t } = useTranslation();
  const { items, initialIndex } = route.params;
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [zoom, setZoom] = useState(MIN_ZOOM);

  const currentItem = items[currentIndex];
  if (!currentItem) {
    throw new Error(`currentIndex=${currentIndex} is outside ${items.length} items`);
  }
  const isZoomed = zoom > MIN_ZOOM;
  const hasPages = items.length > 1;
  const title = hasPages
    ? t('media.viewer.position', { position: currentIndex + 1, total: items.length })
    : t(`media.kinds.${currentItem.media.kind}`);

  function showPage(index: number): void {
    setCurrentIndex(index);
    setZoom(MIN_ZOOM);
  }

  return (
    <DarkScreen
      title={title}
      onClose={() => navigation.goBack()}
      action={
        <>
          {currentItem.media.kind === 'photo' && (
            <IconButton
              icon={isZoomed ? 'contract-outline' : 'expand-outline'}
              label={isZoomed ? t('media.viewer.zoomOut') : t('media.viewer.zoomIn')}
              onPress={() => setZoom(toggleZoom(zoom, getAspectRatio(currentItem.media)))}
            />
          )}
          {currentItem.workSampleId && <ReportSampleButton sampleId={currentItem.workSampleId} />}
        </>
      }
    >
      <Pager
        currentIndex={currentIndex}
        isSwipeEnabled={!isZoomed}
        onIndexChange={showPage}
        pages={items.map((item, index) => (
          <ViewerPage
            key={item.media.fileKey}
            item={item}
            isCurrent={index === currentIndex}
            zoom={zoom}
            onZoomChange={setZoom}
          />
        ))}
      />
      <Row gap="md" style={styles.footer}>
        {hasPages && (
          <IconButton
            icon="chevron-back"
            isRepeatable
            variant="outlined"
            label={t('media.viewer.previous')}
            disabled={currentIndex === 0}
            onPress={() => showPage(currentIndex - 1)}
          />
        )}
        <ViewerCaption item={currentItem} />
        {hasPages && (
          <IconButton
            icon="chevron-forward"
            isRepeatable
            variant="outlined"
            label={t('media.viewer.next')}
            disabled={currentIndex === items.length - 1}
            onPress={() => showPage(currentIndex + 1)}
          />
        )}
      </Row>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 88, padding: SPACING.gutter },
});
