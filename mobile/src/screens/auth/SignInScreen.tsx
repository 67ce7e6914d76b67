import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { showError, translateErrorCode } from '@/api/errors';
import { IdentifierForm } from '@/components/auth/IdentifierForm';
import { InstrumentTiles } from '@/components/auth/InstrumentTiles';
import { LanguagePill } from '@/components/auth/LanguagePill';
import { Wordmark } from '@/components/auth/Wordmark';
import { Button } from '@/components/ui/Button';
import { ErrorMessage } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useIdentifierRules } from '@/hooks/account/useIdentifierRules';
import type { ScreenProps } from '@/navigation/types';
import { setLanguage, useLanguage } from '@/store/language';
import { useSessionStore } from '@/store/session';

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { allowsPhone } = useIdentifierRules();
  const revocationCode = useSessionStore((state) => state.revocationCode);
  return (
    <Screen>
      <ScrollContent gap="xl" contentContainerStyle={styles.content}>
        <InstrumentTiles />
        <Column gap="sm" style={styles.introduction}>
          <Wordmark />
          <Text role="heading" variant="title" style={styles.title}>
            {t('auth.signIn.title')}
          </Text>
          <Text color="textSecondary">{t('auth.signIn.message')}</Text>
        </Column>
        <ErrorMessage message={revocationCode && translateErrorCode(revocationCode, t)} />
        <IdentifierForm
          kind={allowsPhone ? 'phoneOrEmail' : 'email'}
          defaultText={route.params?.identifier}
          onCodeRequested={(codeRequest) => navigation.navigate('VerifyCode', codeRequest)}
        />
        <Row gap="md" isWrapping style={styles.links}>
          <LanguagePill
            language={language}
            onChange={(newLanguage) => setLanguage(newLanguage).catch(showError)}
          />
          <Button
            variant="link"
            isCompact
            label={t('auth.helpAndTerms')}
            onPress={() => navigation.navigate('Help')}
          />
        </Row>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.gutter, paddingBottom: SPACING.lg },
  introduction: { paddingVertical: SPACING.sm },
  title: { maxWidth: 300 },
  links: { marginTop: 'auto', justifyContent: 'space-between' },
});
