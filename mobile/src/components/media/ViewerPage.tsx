import { useIsFocused } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { resolveApiUrl } from '@/api/client';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useOpenPdfMutation } from '@/hooks/media/useOpenPdf';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useCurrentCallStore } from '@/store/calls/currentCall';
import { type GalleryItem, getAspectRatio } from '@/utils/media';

import { MediaImage } from './MediaImage';
import { MIN_ZOOM, ZoomView } from './ZoomView';

interface ViewerPageProps {
  item: GalleryItem;
  isCurrent: boolean;
  zoom: number;
  onZoomChange: (zoom: number) => void;
}

function PageMessage(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Column isFlexible style={styles.message}>
      <EmptyState {...props} />
    </Column>
  );
}

export function ViewerPage({ item, isCurrent, zoom, onZoomChange }: ViewerPageProps): ReactElement {
  const { t } = useTranslation();
  const { getItemLabel } = useFormatters();
  const [hasFailed, setHasFailed] = useState(false);
  const openPdfMutation = useOpenPdfMutation();
  const isFocused = useIsFocused();
  const isCallOpen = useCurrentCallStore((state) => state.isScreenOpen);
  const isVisible = isCurrent && isFocused && !isCallOpen;
  const { media, isConfidential } = item;
  const { Player } = getAdapters().video;
  const url = resolveApiUrl(media.url);

  if (hasFailed) {
    return (
      <PageMessage
        artwork="satellite"
        title={t('common.error.title')}
        message={t('media.viewer.loadFailed')}
        action={{ label: t('common.actions.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  if (media.kind === 'pdf') {
    return (
      <PageMessage
        artwork="scroll"
        title={media.fileName ?? t('media.kinds.pdf')}
        message={t('media.viewer.pdfMessage')}
        action={{
          label: t('media.viewer.openPdf'),
          requiresNetwork: true,
          isLoading: openPdfMutation.isPending,
          onPress: () => openPdfMutation.mutate(url),
        }}
      />
    );
  }
  if (media.kind === 'video') {
    return isVisible ? (
      <Player url={url} onError={() => setHasFailed(true)} />
    ) : (
      <MediaImage media={media} variant="thumbnail" contentFit="contain" />
    );
  }
  return (
    <ZoomView
      aspectRatio={getAspectRatio(media)}
      zoom={isCurrent ? zoom : MIN_ZOOM}
      onZoomChange={onZoomChange}
    >
      {/* The cached thumbnail shows until the full photo covers it. */}
      <Column isFlexible aria-hidden>
        <MediaImage
          media={media}
          isConfidential={isConfidential}
          variant="thumbnail"
          contentFit="contain"
        />
      </Column>
      <MediaImage
        media={media}
        isConfidential={isConfidential}
        variant="full"
        contentFit="contain"
        accessibilityLabel={getItemLabel(item)}
        onError={() => setHasFailed(true)}
      />
    </ZoomView>
  );
}

const styles = StyleSheet.create({
  message: { justifyContent: 'center', paddingHorizontal: SPACING.gutter },
});
