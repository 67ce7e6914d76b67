// The app repeats these limits, so that a form can refuse a value without a request.
import { MAX_REASON_LENGTH } from '@/constants/admin';
import * as banks from '@/constants/banks';
import { MAX_NICKNAME_LENGTH, MIN_BIRTH_YEAR } from '@/constants/learnerProfiles';
import * as profile from '@/constants/teacherProfile';

import { MAX_ADDRESS_NAME_LENGTH, MAX_ADDRESS_NOTE_LENGTH } from './addresses';
import { MAX_CLOSING_REASON_LENGTH } from './bookings';
import { LEARNER_COUNT_RANGE } from './learnerSelection';
import { DURATION_RANGE_MIN, MAX_REQUEST_MESSAGE_LENGTH, WEEK_COUNT_OPTIONS } from './requestDraft';
import { MAX_SEARCH_RADIUS_KM, MIN_SEARCH_RADIUS_KM } from './searchFilters';
import { GRID_STEP_MIN } from './timeWindows';
import openApi from '../../../server/openapi.json';

it.each([
  ['BookingInput', 'address', 'maxLength', MAX_ADDRESS_NOTE_LENGTH],
  ['BookingInput', 'durationMin', 'minimum', DURATION_RANGE_MIN.min],
  ['BookingInput', 'durationMin', 'maximum', DURATION_RANGE_MIN.max],
  ['BookingInput', 'durationMin', 'multipleOf', DURATION_RANGE_MIN.step],
  ['BookingInput', 'learnerCount', 'maximum', LEARNER_COUNT_RANGE.max],
  ['BookingInput', 'message', 'maxLength', MAX_REQUEST_MESSAGE_LENGTH],
  ['BookingInput', 'weekCount', 'maximum', WEEK_COUNT_OPTIONS.at(-1)],
  ['CancellationInput', 'reason', 'maxLength', MAX_CLOSING_REASON_LENGTH],
  ['LearnerProfileInput', 'birthYear', 'minimum', MIN_BIRTH_YEAR],
  ['LearnerProfileInput', 'name', 'maxLength', MAX_NICKNAME_LENGTH],
  ['PortfolioItemInput', 'caption', 'maxLength', profile.MAX_CAPTION_LENGTH],
  ['ReasonInput', 'reason', 'maxLength', MAX_REASON_LENGTH],
  ['SavedAddressInput', 'name', 'maxLength', MAX_ADDRESS_NAME_LENGTH],
  ['SubjectPrice', 'pricePerHourSatang', 'minimum', profile.MIN_PRICE_PER_HOUR_SATANG],
  ['SubjectPrice', 'pricePerHourSatang', 'maximum', profile.MAX_PRICE_PER_HOUR_SATANG],
  ['TeacherProfileInput', 'bio', 'maxLength', profile.MAX_BIO_LENGTH],
  ['TeacherProfileInput', 'radiusKm', 'maximum', profile.MAX_TRAVEL_RADIUS_KM],
  ['TeacherProfileInput', 'teachingHistory', 'maxItems', profile.MAX_HISTORY_ENTRIES],
  ['TeacherProfileInput', 'yearsTeaching', 'maximum', profile.MAX_YEARS_TEACHING],
  ['TeachingHistoryEntry', 'startYear', 'minimum', profile.MIN_HISTORY_YEAR],
  ['TeachingHistoryEntry', 'title', 'maxLength', profile.MAX_HISTORY_TEXT_LENGTH],
  ['WeeklyRule', 'startMin', 'multipleOf', GRID_STEP_MIN],
  ['WithdrawalApprovalInput', 'bankReference', 'maxLength', banks.MAX_BANK_REFERENCE_LENGTH],
  ['WithdrawalInput', 'accountName', 'maxLength', banks.MAX_ACCOUNT_NAME_LENGTH],
])("limits %s.%s to the server's %s", (schemaName, fieldName, keyword, appLimit) => {
  const fieldSchema = openApi.components.schemas[schemaName].properties[fieldName];

  expect(fieldSchema).toHaveProperty(keyword, appLimit);
});

it("limits the search distance to the server's range", () => {
  const { parameters } = openApi.paths['/teachers'].get;
  const { schema } = parameters.find(({ name }) => name === 'radiusKm');

  expect(schema).toMatchObject({ minimum: MIN_SEARCH_RADIUS_KM, maximum: MAX_SEARCH_RADIUS_KM });
});
