import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showError } from '@/api/errors';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { useSupportContact } from '@/hooks/safety/useSupportContact';

/** The support address and the terms, where the operator has configured them. */
export function OperatorLinks({ termsUrl }: { termsUrl: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const supportContact = useSupportContact();

  if (!supportContact && termsUrl === null) return null;
  return (
    <>
      <SectionHeader title={t('account.help.operatorTitle')} />
      {supportContact && (
        <ListRow
          icon="mail-outline"
          title={t('account.help.contact')}
          subtitle={supportContact.address}
          onPress={supportContact.composeEmail}
        />
      )}
      {termsUrl !== null && (
        <ListRow
          icon="document-text-outline"
          title={t('account.help.terms')}
          onPress={() => Linking.openURL(termsUrl).catch(showError)}
        />
      )}
    </>
  );
}
