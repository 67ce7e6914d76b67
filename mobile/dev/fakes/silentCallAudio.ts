import type { CallAudio } from '@/adapters/callAudio';

/** Plays no ringtone, and leaves the audio route to the system. */
export const silentCallAudio: CallAudio = {
  startRingtone() {},
  startRingback() {},
  stopTones() {},
  startSession() {},
  stopSession() {},
  setSpeakerOn() {},
};
