/** Recorded with each sign-up. Set it to the day's date when the terms or the notice change. */
export const TERMS_VERSION = '2027-01-09';
