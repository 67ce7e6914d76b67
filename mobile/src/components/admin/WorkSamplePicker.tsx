import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PortfolioItemView } from '@/api/generated';
import { MediaGrid } from '@/components/media/MediaGrid';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { createThemedStyles } from '@/hooks/ui/useTheme';

interface WorkSamplePickerProps {
  samples: PortfolioItemView[];
  selectedId: string | undefined;
  onSelect: (sampleId: string) => void;
}

export function WorkSamplePicker({
  samples,
  selectedId,
  onSelect,
}: WorkSamplePickerProps): ReactElement {
  const { t } = useTranslation();
  const { getItemLabel } = useFormatters();
  const styles = useStyles();
  const label = t('admin.report.sampleRequired');
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      <SectionLabel text={label} />
      <MediaGrid columnCount={3}>
        {samples.map((sample) => (
          <Touchable
            key={sample.id}
            role="radio"
            aria-label={getItemLabel(sample)}
            aria-checked={sample.id === selectedId}
            onPress={() => onSelect(sample.id)}
            style={[styles.sample, sample.id === selectedId && styles.selectedSample]}
          >
            <MediaThumbnail media={sample.media} />
          </Touchable>
        ))}
      </MediaGrid>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sample: { padding: 2, borderWidth: 3, borderColor: colors.background, borderRadius: RADIUS.lg },
  selectedSample: { borderColor: colors.error },
}));
