import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RemoveIdentifierRow } from '@/components/account/RemoveIdentifierRow';
import { IdentifierForm } from '@/components/auth/IdentifierForm';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useIdentifierRules } from '@/hooks/account/useIdentifierRules';
import type { ScreenProps } from '@/navigation/types';
import { formatIdentifier } from '@/utils/identifiers';

export function ChangeIdentifierScreen({
  route,
  navigation,
}: ScreenProps<'ChangeIdentifier'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const currentIdentifier = useCurrentUser()[kind];
  const { isUnlistedPhone } = useIdentifierRules();

  function validateIdentifier(identifier: string): string | undefined {
    if (identifier === currentIdentifier) return t('account.security.unchanged');
    return isUnlistedPhone(identifier) ? t('errors.phone_country_unsupported') : undefined;
  }

  return (
    <Screen>
      <Header title={t(`account.security.${kind}.${currentIdentifier ? 'change' : 'add'}`)} />
      <ScrollContent gap="xl">
        <Text color="textSecondary">
          {currentIdentifier
            ? t('account.security.changeHint', { identifier: formatIdentifier(currentIdentifier) })
            : t('account.security.addHint')}
        </Text>
        <IdentifierForm
          kind={kind}
          validateIdentifier={validateIdentifier}
          onCodeRequested={(codeRequest) => navigation.navigate('VerifyIdentifier', codeRequest)}
        />
        <Notice
          tone="neutral"
          icon="shield-checkmark-outline"
          message={t('account.security.safeguards')}
        />
        <RemoveIdentifierRow kind={kind} />
      </ScrollContent>
    </Screen>
  );
}
