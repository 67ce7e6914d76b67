import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showError } from '@/api/errors';
import { ReportSheet } from '@/components/safety/ReportSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { copyToClipboard } from '@/store/clipboard';
import { useLiveTranslations } from '@/store/translations';
import { isOutboxMessage, type ThreadMessage } from '@/utils/messages';
import { listLinkUrls } from '@/utils/textLinks';

interface MessageOptionsSheetProps {
  message: ThreadMessage;
  onClose: () => void;
}

export function MessageOptionsSheet({ message, onClose }: MessageOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const [isReporting, setIsReporting] = useState(false);
  const isReceived = !isOutboxMessage(message) && message.senderId !== userId;
  const [translation] = useLiveTranslations(isReceived ? [message.translation] : []);
  const translatedText = translation?.text;

  function copyText(text: string): void {
    onClose();
    copyToClipboard(text, t('chat.message.copied'));
  }

  function openLink(url: string): void {
    onClose();
    Linking.openURL(url).catch(showError);
  }

  if (isReceived && isReporting) {
    return <ReportSheet targetKind="message" targetId={message.id} onClose={onClose} />;
  }

  return (
    <Sheet title={t('chat.message.options')} onClose={onClose}>
      {listLinkUrls(message.text).map((url) => (
        <ListRow
          key={url}
          icon="open-outline"
          hasChevron={false}
          title={t('chat.message.openLink')}
          subtitle={url}
          onPress={() => openLink(url)}
        />
      ))}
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
