/** The date of the terms and the privacy notice. A later date asks every user to accept again. */
export const TERMS_VERSION = '2027-01-09';
