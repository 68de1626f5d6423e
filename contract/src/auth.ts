import * as yup from 'yup';
import { createIdField, createTextField, removeInvisibleCharacters } from './fields.ts';
import type { User } from './users.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

const EMAIL_MESSAGE = 'Enter an e-mail address such as you@example.com';
const CODE_MESSAGE = 'Enter the six digits from the e-mail';

/** Undoes what pasting and full-width keyboards do to ASCII text. */
function normalizeAscii(text: string): string {
  return removeInvisibleCharacters(text).normalize('NFKC').trim();
}

/** The body of `POST /auth/codes`. */
export const codeRequestSchema = yup.object({
  email: createTextField({ noun: 'an e-mail address', max: 254 })
    .transform((value: unknown) => (typeof value === 'string' ? normalizeAscii(value) : value))
    .lowercase()
    .email(EMAIL_MESSAGE)
    .matches(/@.+\../, EMAIL_MESSAGE)
    .required(EMAIL_MESSAGE),
});

export interface CodeChallenge {
  challengeId: string;
}

export const signInCodeField = yup
  .string()
  .typeError(CODE_MESSAGE)
  .transform((value: unknown) =>
    typeof value === 'string' ? normalizeAscii(value).replace(/[\s-]/g, '') : value,
  )
  .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE)
  .required(CODE_MESSAGE);

/** The body of `POST /auth/session`. A wrong or expired code is a 422 on `code`. */
export const sessionRequestSchema = yup.object({
  challengeId: createIdField().required('Ask for a code first'),
  code: signInCodeField,
});

export type SessionRequest = yup.InferType<typeof sessionRequestSchema>;

export interface SessionGrant {
  token: string;
  user: User;
}
