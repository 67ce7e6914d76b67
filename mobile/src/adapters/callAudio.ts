import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import type { CallKind } from '@/api/generated';
import { SECOND_MS } from '@/utils/dates';

export interface CallAudio {
  startRingtone: () => void;
  /** Plays the tone that a caller hears. Requires the session. */
  startRingback: () => void;
  stopTones: () => void;
  /** Keeps the screen awake. Without a headset, voice uses the earpiece and video the speaker. */
  startSession: (kind: CallKind) => void;
  stopSession: () => void;
  setSpeakerOn: (isOn: boolean) => void;
}

// The library plays the pattern once, so it has to last as long as a call can ring.
const VIBRATION_STEP_COUNT = 46;
const VIBRATION_PATTERN = Array.from({ length: VIBRATION_STEP_COUNT }, () => SECOND_MS);
// Unlike 'playback', this category obeys the iPhone's silent switch.
const IOS_RINGTONE_CATEGORY = 'default';
const NO_TIME_LIMIT = -1;
// iOS apps may not play the system's tones, so there the library plays those of assets/sounds.
const RINGTONE = Platform.OS === 'ios' ? '_BUNDLE_' : '_DEFAULT_';
const RINGBACK_TONE = Platform.OS === 'ios' ? '_BUNDLE_' : '_DTMF_';
const ANDROID_12_API_LEVEL = 31;

/** The library checks this when a session starts. Without it, the call ignores Bluetooth headsets. */
export async function requestHeadsetPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
}

export const nativeCallAudio: CallAudio = {
  startRingtone: () =>
    InCallManager.startRingtone(RINGTONE, VIBRATION_PATTERN, IOS_RINGTONE_CATEGORY, NO_TIME_LIMIT),
  startRingback: () => InCallManager.startRingback(RINGBACK_TONE),
  startSession: (kind) => InCallManager.start({ media: kind === 'video' ? 'video' : 'audio' }),
  stopSession: () => InCallManager.stop(),

  stopTones() {
    InCallManager.stopRingtone();
    InCallManager.stopRingback();
  },

  setSpeakerOn(isOn) {
    InCallManager.setForceSpeakerphoneOn(isOn);
    // On iOS the library leaves the sensor on throughout a voice call, whatever the route.
    if (isOn) InCallManager.stopProximitySensor();
    else InCallManager.startProximitySensor();
  },
};
