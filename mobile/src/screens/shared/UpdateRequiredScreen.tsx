import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { showError } from '@/api/errors';
import { MessageScreen } from '@/components/app/MessageScreen';
import { SnackbarHost } from '@/components/app/SnackbarHost';

/** Replaces the whole app. The session, the outbox and the drafts stay stored for the update. */
export function UpdateRequiredScreen(): ReactElement {
  const { t } = useTranslation();
  const { ios, android } = Constants.expoConfig ?? {};
  const storeUrl = Platform.OS === 'ios' ? ios?.appStoreUrl : android?.playStoreUrl;
  const action = storeUrl
    ? {
        label: t('common.update.action'),
        onPress: () => Linking.openURL(storeUrl).catch(showError),
      }
    : undefined;

  useEffect(() => SplashScreen.hide(), []);

  return (
    <>
      <MessageScreen
        artwork="trumpet"
        title={t('common.update.title')}
        message={t('common.update.message')}
        action={action}
      />
      <SnackbarHost />
    </>
  );
}
