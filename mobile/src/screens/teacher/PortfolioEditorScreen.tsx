import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PortfolioItemView } from '@/api/generated';
import { MediaGrid } from '@/components/media/MediaGrid';
import { MediaSourceSheet } from '@/components/media/MediaSourceSheet';
import { UploadList } from '@/components/media/UploadList';
import { PortfolioGrid } from '@/components/portfolio/PortfolioGrid';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { MAX_PORTFOLIO_ITEMS } from '@/constants/teacherProfile';
import { RADIUS } from '@/constants/theme';
import { useUploads } from '@/hooks/media/useUploads';
import {
  useAddPortfolioItemMutation,
  useOwnTeacherProfileQuery,
} from '@/hooks/teaching/useOwnTeacherProfile';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';

function PortfolioSkeleton(): ReactElement {
  return (
    <MediaGrid columnCount={2}>
      {Array.from({ length: 6 }, (_, index) => (
        <SkeletonBlock key={index} height={120} borderRadius={RADIUS.md} />
      ))}
    </MediaGrid>
  );
}

function PortfolioContent({ items }: { items: PortfolioItemView[] }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addMutation = useAddPortfolioItemMutation();
  const uploadQueue = useUploads({
    purpose: 'portfolio',
    onUploaded: (media) => addMutation.mutateAsync(media.fileKey),
  });
  const totalCount = items.length + uploadQueue.uploads.length;
  const isFull = totalCount >= MAX_PORTFOLIO_ITEMS;
  useDiscardGuard(uploadQueue.uploads.length > 0);

  return (
    <>
      <ScrollContent gap="md">
        {totalCount === 0 ? (
          <EmptyState
            artwork="picture"
            title={t('application.portfolio.emptyTitle')}
            message={t('application.portfolio.emptyMessage')}
          />
        ) : (
          <Text color="textSecondary">{t('application.portfolio.intro')}</Text>
        )}
        <UploadList queue={uploadQueue} />
        <PortfolioGrid items={items} />
      </ScrollContent>
      <Footer>
        {isFull && (
          <Notice
            tone="neutral"
            icon="information-circle"
            message={t('application.portfolio.full', { limit: MAX_PORTFOLIO_ITEMS })}
          />
        )}
        <Button
          icon="add"
          label={t('application.portfolio.add')}
          requiresNetwork
          disabled={isFull}
          onPress={() => setIsSheetOpen(true)}
        />
      </Footer>
      {isSheetOpen && (
        <MediaSourceSheet
          purpose="portfolio"
          maxCount={MAX_PORTFOLIO_ITEMS - totalCount}
          onPick={uploadQueue.startUploads}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function PortfolioEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const profileQuery = useOwnTeacherProfileQuery();

  return (
    <Screen>
      <Header title={t('application.portfolio.title')} />
      <QueryContent query={profileQuery} skeleton={<PortfolioSkeleton />}>
        {({ portfolio }) => <PortfolioContent items={portfolio} />}
      </QueryContent>
    </Screen>
  );
}
