import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { showError } from '@/api/errors';
import type { UserSummary } from '@/api/generated';
import { useServerConfigQuery } from '@/hooks/data/useServerConfig';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface ProfileLink {
  url: string;
  shareLink: () => void;
}

/** An HTTPS link, which also opens without the app, if the server has a public address. */
export function useProfileLink(teacher: UserSummary): ProfileLink {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const publicUrl = useServerConfigQuery().data?.publicUrl;
  const url = publicUrl ? `${publicUrl}/t/${teacher.id}` : `jangwa://teacher/${teacher.id}`;

  function shareLink(): void {
    const introduction = t('teacher.profile.shareMessage', { name: getDisplayName(teacher) });
    // Android ignores the `url` option, so the link is part of the message.
    Share.share({ message: `${introduction}\n${url}` }).catch(showError);
  }

  return { url, shareLink };
}
