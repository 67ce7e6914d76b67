import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { showError } from '@/api/errors';
import type { Language } from '@/api/generated';
import { NameField } from '@/components/account/NameField';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { ConsentStatement } from '@/components/auth/ConsentStatement';
import { LanguagePill } from '@/components/auth/LanguagePill';
import { RolePicker, type SignUpRole } from '@/components/auth/RolePicker';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Column, Row } from '@/components/ui/Stack';
import { getLanguageDirection } from '@/constants/languages';
import { TERMS_VERSION } from '@/constants/terms';
import { SPACING } from '@/constants/theme';
import { useUpdateAccountMutation } from '@/hooks/account/useAccount';
import { useSignOutMutation } from '@/hooks/account/useAuth';
import { useDirection } from '@/hooks/ui/useDirection';
import { useIsWindowShort } from '@/hooks/ui/useIsWindowShort';
import type { ScreenProps } from '@/navigation/types';
import { setLanguage, useLanguage } from '@/store/language';
import { setOpensApplication } from '@/store/onboarding';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const direction = useDirection();
  const isWindowShort = useIsWindowShort();
  const currentLanguage = useLanguage();
  const { control, handleSubmit } = useForm({ defaultValues: { name: '' } });
  const [role, setRole] = useState<SignUpRole>('learner');
  const [chosenLanguage, setChosenLanguage] = useState<Language | null>(null);
  const accountMutation = useUpdateAccountMutation();
  const signOutMutation = useSignOutMutation();
  const selectedLanguage = chosenLanguage ?? currentLanguage;

  function handleLanguageChange(language: Language): void {
    setChosenLanguage(language);
    // A change of direction restarts the app, so it waits until the form is saved.
    if (getLanguageDirection(language) === direction) setLanguage(language).catch(showError);
  }

  const submitForm = handleSubmit(({ name }) => {
    setOpensApplication(role === 'teacher');
    accountMutation.mutate({
      name,
      language: selectedLanguage,
      acceptedTermsVersion: TERMS_VERSION,
    });
  });

  const submission = (
    <Column gap="xs">
      <ConsentStatement />
      <ErrorNotice error={accountMutation.error} />
      <Button
        label={t(`auth.signUp.${role}.submit`)}
        requiresNetwork
        isLoading={accountMutation.isPending}
        onPress={submitForm}
      />
    </Column>
  );

  return (
    <Screen>
      <Row style={styles.topBar}>
        <IconButton
          icon="chevron-back"
          label={t('auth.signUp.backToSignIn')}
          onPress={() => signOutMutation.mutate()}
        />
        <Button
          variant="link"
          isCompact
          label={t('auth.helpAndTerms')}
          onPress={() => navigation.navigate('Help')}
          style={styles.helpLink}
        />
      </Row>
      <ScrollContent>
        <AuthHeading
          artwork="wavingHand"
          title={t('auth.signUp.title')}
          message={t('auth.signUp.message')}
        />
        <NameField control={control} />
        <RolePicker selectedRole={role} onSelect={setRole} />
        <ListRow
          title={t('account.language.title')}
          subtitle={t('account.language.subtitle')}
          trailing={<LanguagePill language={selectedLanguage} onChange={handleLanguageChange} />}
        />
        {isWindowShort && <Column style={styles.submission}>{submission}</Column>}
      </ScrollContent>
      {!isWindowShort && <Footer>{submission}</Footer>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: { justifyContent: 'space-between', padding: SPACING.sm },
  submission: { marginTop: SPACING.lg },
  helpLink: { flexShrink: 1, marginEnd: SPACING.md },
});
