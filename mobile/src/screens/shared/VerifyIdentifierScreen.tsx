import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/auth/CodeForm';
import { Screen } from '@/components/ui/Screen';
import { useChangeIdentifierMutation } from '@/hooks/account/useRecovery';
import type { ScreenProps } from '@/navigation/types';
import { showSnackbar } from '@/store/snackbar';
import { formatIdentifier } from '@/utils/identifiers';

export function VerifyIdentifierScreen({
  route,
  navigation,
}: ScreenProps<'VerifyIdentifier'>): ReactElement {
  const { identifier } = route.params;
  const { t } = useTranslation();
  const changeMutation = useChangeIdentifierMutation(identifier);

  function handleVerified(): void {
    showSnackbar(t('account.security.changed', { identifier: formatIdentifier(identifier) }));
    navigation.popTo('Security');
  }

  return (
    <Screen>
      <CodeForm
        codeRequest={route.params}
        verifyMutation={changeMutation}
        onVerified={handleVerified}
      />
    </Screen>
  );
}
