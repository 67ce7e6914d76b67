import type { ErrorCode } from '@/api/errors';

export type ValidatedField = 'time' | 'message' | 'address';

/** The refusals that a field explains itself. The footer shows every other one. */
export const FIELD_BY_ERROR_CODE: Partial<Record<ErrorCode, ValidatedField>> = {
  slot_taken: 'time',
  slot_passed: 'time',
  slot_outside_hours: 'time',
  slot_too_far: 'time',
  notice_too_short: 'time',
  outside_travel_radius: 'address',
};
