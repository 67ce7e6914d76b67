import { Linking } from 'react-native';

export interface PhoneSettingsAdapter {
  /** Opens the app's page in the phone's Settings, where a refused permission can be granted. */
  openSettings: () => Promise<void>;
}

export const nativePhoneSettings: PhoneSettingsAdapter = {
  openSettings: () => Linking.openSettings(),
};
