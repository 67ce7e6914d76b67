import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignOutRow } from '@/components/account/SignOutRow';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { ConsentStatement } from '@/components/auth/ConsentStatement';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import { TERMS_VERSION } from '@/constants/terms';
import { SPACING } from '@/constants/theme';
import { useUpdateAccountMutation } from '@/hooks/account/useAccount';

/** Asks an existing account to accept the current terms. Leaving needs no consent. */
export function ConsentScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountMutation = useUpdateAccountMutation();

  return (
    <Screen>
      <ScrollContent>
        <Column style={styles.request}>
          <AuthHeading
            artwork="shield"
            title={t('auth.consent.title')}
            message={t('auth.consent.message')}
          />
          <Card>
            <ConsentStatement />
          </Card>
        </Column>
        <SectionHeader title={t('auth.consent.alternatives')} />
        <ListRow
          icon="calendar-outline"
          title={t('account.deletion.openBookings')}
          onPress={() => navigation.navigate('UpcomingBookings')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('auth.consent.leave')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <SignOutRow />
      </ScrollContent>
      <Footer>
        <ErrorNotice error={accountMutation.error} />
        <Button
          label={t('auth.consent.accept')}
          isLoading={accountMutation.isPending}
          onPress={() => accountMutation.mutate({ acceptedTermsVersion: TERMS_VERSION })}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  request: { marginVertical: SPACING.xl },
});
