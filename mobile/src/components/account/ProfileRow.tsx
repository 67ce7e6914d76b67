import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Chevron } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useFormatters } from '@/hooks/ui/useFormatters';

export function ProfileRow(): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <Touchable onPress={() => navigation.navigate('EditProfile')} style={styles.button}>
      <Row gap="md">
        <Avatar user={user} size={60} />
        <Column isFlexible>
          <Text variant="heading" numberOfLines={2}>
            {getDisplayName(user)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('account.profile.title')}
          </Text>
        </Column>
        <Chevron />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingVertical: SPACING.md },
});
