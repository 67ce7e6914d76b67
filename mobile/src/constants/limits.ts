// Input limits of the server. `utils/limits.test.ts` compares them with the OpenAPI file.
export const MAX_NAME_LENGTH = 80;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_NOTE_TEXT_LENGTH = 2000;
export const MAX_NOTE_ATTACHMENT_COUNT = 10;
export const MAX_REVIEW_TEXT_LENGTH = 1000;
export const MAX_REPORT_DESCRIPTION_LENGTH = 2000;
export const MAX_TEACHER_QUERY_LENGTH = 80;
export const MAX_STAFF_QUERY_LENGTH = 254;
export const MAX_TRANSFER_SATANG = 1_000_000_000;
