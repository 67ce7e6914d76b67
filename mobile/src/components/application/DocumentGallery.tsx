import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationDocumentView } from '@/api/generated';
import { MediaGallery } from '@/components/media/MediaGallery';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function DocumentGallery({
  documents,
}: {
  documents: ApplicationDocumentView[];
}): ReactElement {
  const { t } = useTranslation();
  const hasId = documents.some((document) => document.kind === 'id');
  const items = documents.map(({ kind, media }) => ({
    media,
    caption: t(`application.documents.kinds.${kind}`),
    isConfidential: true,
  }));

  return (
    <>
      <SectionHeader title={t('application.summary.documents')} />
      <Column gap="sm">
        <MediaGallery
          items={items}
          renderCaption={({ caption }) => (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )}
        />
        {!hasId && (
          <Text variant="caption" color="textSecondary">
            {t('application.documents.idDeleted')}
          </Text>
        )}
      </Column>
    </>
  );
}
