import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import type { IdentifierKind } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useIdentifierRules } from '@/hooks/account/useIdentifierRules';
import { useRemoveIdentifierMutation } from '@/hooks/account/useRecovery';
import { requestConfirmation } from '@/store/confirmation';
import { formatIdentifier } from '@/utils/identifiers';

/** Renders nothing while the account needs its identifier of `kind`. */
export function RemoveIdentifierRow({ kind }: { kind: IdentifierKind }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, phone, role } = useCurrentUser();
  const { allowsPhone } = useIdentifierRules();
  const removeMutation = useRemoveIdentifierMutation();
  const isEmailRequired = role === 'admin' || !allowsPhone;
  if (email === null || phone === null || (kind === 'email' && isEmailRequired)) return null;

  const identifier = formatIdentifier(kind === 'email' ? email : phone);

  function handlePress(): void {
    requestConfirmation({
      title: t('account.security.removeTitle', { identifier }),
      message: t('account.security.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
      onConfirm: () => removeMutation.mutate(kind, { onSuccess: () => navigation.goBack() }),
    });
  }

  return (
    <ListRow
      icon="trash-outline"
      title={t('account.security.remove')}
      trailing={
        removeMutation.isPending && <ActivityIndicator size={18} aria-label={t('common.loading')} />
      }
      isDestructive
      requiresNetwork
      onPress={handlePress}
    />
  );
}
