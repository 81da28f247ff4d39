import type english from '../i18n/locales/en.json';

/** Every error code has a message for the user under `errors` in the locale files. */
export type ErrorCode = keyof typeof english.errors;

/** The serializable form of an error, as endpoints reject with it. */
export interface ErrorDetails {
  code: ErrorCode;
  message: string;
}
