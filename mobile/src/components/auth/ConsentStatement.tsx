import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { showError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useServerConfigQuery } from '@/hooks/data/useServerConfig';

export function ConsentStatement(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const termsUrl = useServerConfigQuery().data?.termsUrl;

  // Where the operator has published no terms, they are the rules on the help screen.
  function openTerms(): void {
    if (termsUrl) Linking.openURL(termsUrl).catch(showError);
    else navigation.navigate('Help');
  }

  return (
    <Column>
      <Text variant="caption" color="textSecondary">
        {t('auth.signUp.consent')}
      </Text>
      <Row isWrapping style={styles.links}>
        <Button variant="link" isCompact label={t('account.help.terms')} onPress={openTerms} />
        <Button
          variant="link"
          isCompact
          label={t('account.notice.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: SPACING.xl },
});
