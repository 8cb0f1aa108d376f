/** The date of the last change to the terms or the privacy notice in legal.json. Sign-up records it with the account. */
export const TERMS_VERSION = "2027-01-10";
