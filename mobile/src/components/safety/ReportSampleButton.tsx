import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { ReportSheet } from './ReportSheet';

export function ReportSampleButton({ sampleId }: { sampleId: string }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="flag-outline"
        label={t('safety.report.titles.work_sample')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReportSheet
          targetKind="work_sample"
          targetId={sampleId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
