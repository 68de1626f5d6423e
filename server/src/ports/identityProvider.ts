import type { SignInProvider } from '@unfurl/contract';

export type IdentityProvider = SignInProvider;
