/** The date of the terms and the privacy notice. Change it with their text. */
export const TERMS_VERSION = '2027-01-08';
