import type { ReactNode } from 'react';

import type { UploadQueue } from '@/hooks/media/useUploads';

import { UploadRow } from './UploadRow';

export function UploadList({ queue }: { queue: UploadQueue }): ReactNode {
  return queue.uploads.map((upload) => (
    <UploadRow
      key={upload.id}
      upload={upload}
      onRetry={queue.retryUpload}
      onCancel={queue.cancelUpload}
    />
  ));
}
