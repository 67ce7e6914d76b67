import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { NATIVE_LANGUAGE_NAMES } from '@/constants/languages';
import { useUpdateAccountMutation } from '@/hooks/account/useAccount';
import { useLanguage } from '@/store/language';

import { LanguageSheet } from './LanguageSheet';

function AccountLanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const currentLanguage = useLanguage();
  const accountMutation = useUpdateAccountMutation();
  const pendingLanguage = accountMutation.isPending ? accountMutation.variables.language : null;

  function handleSelect(language: Language): void {
    if (!accountMutation.isPending) accountMutation.mutate({ language }, { onSuccess: onClose });
  }

  return (
    <LanguageSheet
      selectedLanguage={pendingLanguage ?? currentLanguage}
      requiresNetwork
      footer={accountMutation.error && <ErrorNotice error={accountMutation.error} />}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}

/** Saves the language to the account, because the server translates messages into it. */
export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="globe-outline"
        title={t('account.language.title')}
        value={NATIVE_LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AccountLanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
