import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/safety/ReportSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { copyToClipboard } from '@/store/clipboard';
import { isOutboxMessage, type ThreadMessage } from '@/utils/messages';

interface MessageOptionsSheetProps {
  message: ThreadMessage;
  onClose: () => void;
}

export function MessageOptionsSheet({ message, onClose }: MessageOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const [isReporting, setIsReporting] = useState(false);
  const isReceived = !isOutboxMessage(message) && message.senderId !== userId;
  const translatedText = isReceived ? message.translation.text : null;

  function copyText(text: string): void {
    onClose();
    copyToClipboard(text, t('chat.message.copied'));
  }

  if (isReceived && isReporting) {
    return <ReportSheet targetKind="message" targetId={message.id} onClose={onClose} />;
  }

  return (
    <Sheet title={t('chat.message.options')} onClose={onClose}>
      {translatedText ? (
        <ListRow
          icon="language"
          hasChevron={false}
          title={t('chat.message.copyTranslation')}
          onPress={() => copyText(translatedText)}
        />
      ) : null}
      {message.text ? (
        <ListRow
          icon="copy-outline"
          hasChevron={false}
          title={translatedText ? t('chat.message.copyOriginal') : t('chat.message.copy')}
          onPress={() => copyText(message.text)}
        />
      ) : null}
      {isReceived && (
        <ListRow
          icon="flag-outline"
          requiresNetwork
          title={t('chat.message.report')}
          onPress={() => setIsReporting(true)}
        />
      )}
    </Sheet>
  );
}
