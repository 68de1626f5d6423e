import * as yup from 'yup';
import { sessionRequestSchema, type SessionGrant } from './auth.ts';
import { APP_LINK_PREFIX } from './config.ts';
import { createTextField } from './fields.ts';

/** The browser returns to the app with this link, followed by a one-use code. */
export const SOCIAL_RETURN_LINK_PREFIX = `${APP_LINK_PREFIX}sign-in/`;

const tokenField = createTextField({ noun: 'a token', max: 100 }).required(
  'Start signing in again',
);

/** The body of `POST /auth/social/attempts`. */
export const socialAttemptRequestSchema = yup.object({
  providerId: createTextField({ noun: 'a provider', max: 100 }).required('Choose a provider'),
});

export interface SocialAttempt {
  /** To open in the system browser. */
  authorizationUrl: string;
  /** Never leaves the app, so another app that intercepts the return link cannot use its code. */
  secret: string;
}

/** The body of `POST /auth/social/session`. */
export const socialSessionRequestSchema = yup.object({ secret: tokenField, code: tokenField });

export type SocialSessionRequest = yup.InferType<typeof socialSessionRequestSchema>;

/** An identity that belongs to no account until its owner proves an e-mail address. */
export interface UnlinkedIdentity {
  linkToken: string;
  /** The provider's unproven claim, for pre-filling the form. */
  suggestedEmail: string | null;
}

export type SocialSessionResult = SessionGrant | UnlinkedIdentity;

/** The body of `POST /auth/social/identities`, which responds with a `SessionGrant`. */
export const identityLinkRequestSchema = sessionRequestSchema.shape({ linkToken: tokenField });

export type IdentityLinkRequest = yup.InferType<typeof identityLinkRequestSchema>;
