import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IdentifierRows } from '@/components/account/IdentifierRows';
import { OtherDevices } from '@/components/account/OtherDevices';
import { SummaryCard } from '@/components/account/SummaryCard';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useIdentifierRules } from '@/hooks/account/useIdentifierRules';
import type { ScreenProps } from '@/navigation/types';

export function SecurityScreen({ navigation }: ScreenProps<'Security'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { allowsPhone } = useIdentifierRules();
  const status = user.email && user.phone ? 'twoIdentifiers' : 'oneIdentifier';

  return (
    <Screen>
      <Header title={t('account.security.title')} />
      <ScrollContent>
        {allowsPhone && (
          <SummaryCard
            title={t(`account.security.${status}.title`)}
            message={t(`account.security.${status}.message`)}
            artwork={status === 'twoIdentifiers' ? 'shield' : 'key'}
          />
        )}
        <SectionHeader title={t('account.profile.signInTitle')} />
        <IdentifierRows
          user={user}
          onSelect={(kind) => navigation.navigate('ChangeIdentifier', { kind })}
        />
        <SectionHeader title={t('account.devices.title')} />
        <OtherDevices />
      </ScrollContent>
    </Screen>
  );
}
