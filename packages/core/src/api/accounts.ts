import { z } from 'zod';
import { email, mailedCode, newPassword } from '../rules/credentials';
import { defineRoute } from './route';
import { session } from './sessions';

export const PROVIDERS = ['google', 'apple'] as const;
export type Provider = (typeof PROVIDERS)[number];

const providerSetUp = z.object({
  provider: z.enum(PROVIDERS),
  issuer: z.string(),
  /** The first of the operator's client ids, which is the one that the app signs in with. */
  clientId: z.string(),
});
export type ProviderSetUp = z.output<typeof providerSetUp>;

const credentials = z.object({ email, password: newPassword });
export type Credentials = z.output<typeof credentials>;

const confirmation = credentials.extend({ code: mailedCode });
export type Confirmation = z.output<typeof confirmation>;

const platformProof = z.object({
  provider: z.enum(PROVIDERS),
  idToken: z.string().min(1).max(8192),
  nonce: z.string().min(1).max(512),
});
export type PlatformProof = z.output<typeof platformProof>;

export const accountsApi = {
  signUp: defineRoute({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account; with a mail server, mail a code and answer 202',
    access: 'public',
    body: credentials,
    response: session,
    accepted: true,
  }),
  confirm: defineRoute({
    method: 'POST',
    path: '/auth/confirm',
    summary: 'Create the account with the mailed code',
    access: 'public',
    body: confirmation,
    response: session,
  }),
  login: defineRoute({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with an email address and a password',
    access: 'public',
    body: z.object({ email, password: z.string().min(1, 'Enter your password.') }),
    response: session,
  }),
  reset: defineRoute({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Mail a code for choosing a new password',
    access: 'public',
    body: z.object({ email }),
    accepted: true,
  }),
  confirmReset: defineRoute({
    method: 'POST',
    path: '/auth/reset/confirm',
    summary: 'Set a new password with the mailed code, and end every other sign-in',
    access: 'public',
    body: confirmation,
    response: session,
  }),
  providers: defineRoute({
    method: 'GET',
    path: '/auth/providers',
    summary: 'The platform sign-ins that the operator has turned on',
    access: 'public',
    response: z.object({ items: z.array(providerSetUp) }),
  }),
  nonce: defineRoute({
    method: 'POST',
    path: '/auth/nonce',
    summary: 'A single-use value to put in a platform sign-in request',
    access: 'public',
    response: z.object({ nonce: z.string() }),
  }),
  platform: defineRoute({
    method: 'POST',
    path: '/auth/platform',
    summary: "Sign in, or up, with a provider's identity token",
    access: 'public',
    body: platformProof,
    response: session,
  }),
  setBirthdate: defineRoute({
    method: 'PUT',
    path: '/me/birthdate',
    summary: 'Give the birthdate, once. Under 18, the account is erased',
    access: 'active',
    body: z.object({ birthdate: z.iso.date('Enter a real date.') }),
  }),
};
