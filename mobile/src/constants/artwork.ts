import celebration from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import microphone from '@lobehub/fluent-emoji-3d/assets/1f3a4.webp';
import musicNotes from '@lobehub/fluent-emoji-3d/assets/1f3b6.webp';
import saxophone from '@lobehub/fluent-emoji-3d/assets/1f3b7.webp';
import guitar from '@lobehub/fluent-emoji-3d/assets/1f3b8.webp';
import piano from '@lobehub/fluent-emoji-3d/assets/1f3b9.webp';
import trumpet from '@lobehub/fluent-emoji-3d/assets/1f3ba.webp';
import violin from '@lobehub/fluent-emoji-3d/assets/1f3bb.webp';
import score from '@lobehub/fluent-emoji-3d/assets/1f3bc.webp';
import house from '@lobehub/fluent-emoji-3d/assets/1f3e0.webp';
import wavingHand from '@lobehub/fluent-emoji-3d/assets/1f44b.webp';
import purse from '@lobehub/fluent-emoji-3d/assets/1f45b.webp';
import speechBubble from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import pin from '@lobehub/fluent-emoji-3d/assets/1f4cd.webp';
import notebook from '@lobehub/fluent-emoji-3d/assets/1f4d2.webp';
import scroll from '@lobehub/fluent-emoji-3d/assets/1f4dc.webp';
import satellite from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import emptyMailbox from '@lobehub/fluent-emoji-3d/assets/1f4ed.webp';
import camera from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import magnifier from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import key from '@lobehub/fluent-emoji-3d/assets/1f511.webp';
import bell from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import picture from '@lobehub/fluent-emoji-3d/assets/1f5bc-fe0f.webp';
import calendar from '@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp';
import map from '@lobehub/fluent-emoji-3d/assets/1f5fa-fe0f.webp';
import construction from '@lobehub/fluent-emoji-3d/assets/1f6a7.webp';
import shield from '@lobehub/fluent-emoji-3d/assets/1f6e1-fe0f.webp';
import scooter from '@lobehub/fluent-emoji-3d/assets/1f6f5.webp';
import drum from '@lobehub/fluent-emoji-3d/assets/1f941.webp';
import receipt from '@lobehub/fluent-emoji-3d/assets/1f9fe.webp';
import flute from '@lobehub/fluent-emoji-3d/assets/1fa88.webp';
import longDrum from '@lobehub/fluent-emoji-3d/assets/1fa98.webp';
import idCard from '@lobehub/fluent-emoji-3d/assets/1faaa.webp';
import hourglass from '@lobehub/fluent-emoji-3d/assets/23f3.webp';
import checkMark from '@lobehub/fluent-emoji-3d/assets/2705.webp';
import heart from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import star from '@lobehub/fluent-emoji-3d/assets/2b50.webp';

import bass from '@/assets/instruments/bass.png';
import cello from '@/assets/instruments/cello.png';
import ukulele from '@/assets/instruments/ukulele.png';

export const ARTWORK = {
  bass,
  bell,
  calendar,
  camera,
  celebration,
  cello,
  checkMark,
  construction,
  drum,
  emptyMailbox,
  flute,
  guitar,
  heart,
  hourglass,
  house,
  idCard,
  key,
  longDrum,
  magnifier,
  map,
  microphone,
  musicNotes,
  notebook,
  piano,
  picture,
  pin,
  purse,
  receipt,
  satellite,
  saxophone,
  scooter,
  score,
  scroll,
  shield,
  speechBubble,
  star,
  trumpet,
  ukulele,
  violin,
  wavingHand,
};

export type ArtworkName = keyof typeof ARTWORK;
