import type { GeoPoint, SavedAddressInput } from '@/api/generated';

import { isSamePoint } from './maps';

/** `name` is empty for a pin that the learner has not saved. */
export type LessonAddress = SavedAddressInput;

export interface AddressFormValues {
  name: string;
  note: string;
  point: GeoPoint | null;
}

export const MAX_ADDRESS_NAME_LENGTH = 40;
export const MAX_ADDRESS_NOTE_LENGTH = 300;

export function buildAddressFormValues(address: LessonAddress | null): AddressFormValues {
  if (!address) return { name: '', note: '', point: null };
  const { name, address: note, lat, lng } = address;
  return { name, note, point: { lat, lng } };
}

export function buildAddress({ name, note, point }: AddressFormValues): LessonAddress {
  if (!point) throw new Error('buildAddress requires validated values, but point is null');
  return { name: name.trim(), address: note.trim(), ...point };
}

export function isSameAddress(first: LessonAddress, second: LessonAddress | null): boolean {
  return first.address === second?.address && isSamePoint(first, second);
}
