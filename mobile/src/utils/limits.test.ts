// The app repeats these limits, so that a form can refuse a value without a request.
import { MAX_REASON_LENGTH } from '@/constants/admin';
import * as banks from '@/constants/banks';
import { MAX_NICKNAME_LENGTH, MIN_BIRTH_YEAR } from '@/constants/learnerProfiles';
import * as limits from '@/constants/limits';
import * as profile from '@/constants/teacherProfile';

import { MAX_ADDRESS_NAME_LENGTH, MAX_ADDRESS_NOTE_LENGTH } from './addresses';
import { MAX_CLOSING_REASON_LENGTH } from './bookings';
import { LEARNER_COUNT_RANGE } from './learnerSelection';
import {
  DURATION_MINUTES_RANGE,
  MAX_REQUEST_MESSAGE_LENGTH,
  WEEK_COUNT_OPTIONS,
} from './requestDraft';
import { MAX_SEARCH_RADIUS_KM, MIN_SEARCH_RADIUS_KM } from './searchFilters';
import { GRID_STEP_MIN } from './timeWindows';
import openApi from '../../../server/openapi.json';

it.each([
  ['AccountInput', 'name', 'maxLength', limits.MAX_NAME_LENGTH],
  ['BankTransferInput', 'amountSatang', 'maximum', limits.MAX_TRANSFER_SATANG],
  ['BookingInput', 'address', 'maxLength', MAX_ADDRESS_NOTE_LENGTH],
  ['BookingInput', 'durationMin', 'maximum', DURATION_MINUTES_RANGE.max],
  ['BookingInput', 'durationMin', 'minimum', DURATION_MINUTES_RANGE.min],
  ['BookingInput', 'durationMin', 'multipleOf', DURATION_MINUTES_RANGE.step],
  ['BookingInput', 'learnerCount', 'maximum', LEARNER_COUNT_RANGE.max],
  ['BookingInput', 'message', 'maxLength', MAX_REQUEST_MESSAGE_LENGTH],
  ['BookingInput', 'weekCount', 'maximum', WEEK_COUNT_OPTIONS.at(-1)],
  ['CancellationInput', 'reason', 'maxLength', MAX_CLOSING_REASON_LENGTH],
  ['LearnerProfileInput', 'birthYear', 'minimum', MIN_BIRTH_YEAR],
  ['LearnerProfileInput', 'name', 'maxLength', MAX_NICKNAME_LENGTH],
  ['LessonNoteInput', 'coveredText', 'maxLength', limits.MAX_NOTE_TEXT_LENGTH],
  ['LessonNoteInput', 'fileKeys', 'maxItems', limits.MAX_NOTE_ATTACHMENT_COUNT],
  ['PortfolioItemInput', 'caption', 'maxLength', profile.MAX_CAPTION_LENGTH],
  ['ReasonInput', 'reason', 'maxLength', MAX_REASON_LENGTH],
  ['ReportInput', 'description', 'maxLength', limits.MAX_REPORT_DESCRIPTION_LENGTH],
  ['ReviewInput', 'text', 'maxLength', limits.MAX_REVIEW_TEXT_LENGTH],
  ['SavedAddressInput', 'name', 'maxLength', MAX_ADDRESS_NAME_LENGTH],
  ['SendMessageFrame', 'text', 'maxLength', limits.MAX_MESSAGE_LENGTH],
  ['SubjectPrice', 'pricePerHourSatang', 'maximum', profile.MAX_PRICE_PER_HOUR_SATANG],
  ['SubjectPrice', 'pricePerHourSatang', 'minimum', profile.MIN_PRICE_PER_HOUR_SATANG],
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

  expect(fieldSchema.anyOf?.[0] ?? fieldSchema).toHaveProperty(keyword, appLimit);
});

it.each([
  ['/admin/users', 'query', { maxLength: limits.MAX_STAFF_QUERY_LENGTH }],
  ['/teachers', 'query', { maxLength: limits.MAX_TEACHER_QUERY_LENGTH }],
  ['/teachers', 'radiusKm', { minimum: MIN_SEARCH_RADIUS_KM, maximum: MAX_SEARCH_RADIUS_KM }],
])('limits %s?%s as the server does', (path, parameterName, appLimits) => {
  const { schema } = openApi.paths[path].get.parameters.find(({ name }) => name === parameterName);

  expect(schema).toMatchObject(appLimits);
});
