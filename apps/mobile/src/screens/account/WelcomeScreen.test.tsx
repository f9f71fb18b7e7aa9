import { accountsApi } from '@td/core/api/accounts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Apple from 'expo-apple-authentication';
import * as AuthSession from 'expo-auth-session';
import { Platform } from 'react-native';
import { anId } from '../../../test/fixtures';
import { renderApp } from '../../../test/render';
import { server } from '../../../test/server';
import { useSession } from '../../store/session';
import { WelcomeScreen } from './WelcomeScreen';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(),
  fetchDiscoveryAsync: async () => ({}),
  exchangeCodeAsync: async () => ({ idToken: 'identity' }),
}));

const appleThrows = (code) => () =>
  Apple.signInAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
const googleAnswers = (result) => () =>
  AuthSession.AuthRequest.mockImplementation(() => ({ promptAsync: async () => result }));

/** This phone's provider, and the three ways in which its sheet can end. */
const phone = Platform.select({
  ios: {
    provider: 'apple',
    button: 'Continue with Apple',
    sheet: Apple.signInAsync,
    request: { requestedScopes: [Apple.AppleAuthenticationScope.EMAIL], nonce: 'once' },
    approve: () => Apple.signInAsync.mockResolvedValue({ identityToken: 'identity' }),
    cancel: appleThrows('ERR_REQUEST_CANCELED'),
    fail: appleThrows('ERR_REQUEST_FAILED'),
  },
  android: {
    provider: 'google',
    button: 'Continue with Google',
    sheet: AuthSession.AuthRequest,
    request: { scopes: ['openid', 'email'], extraParams: { nonce: 'once' } },
    approve: googleAnswers({ type: 'success', params: { code: 'code' } }),
    cancel: googleAnswers({ type: 'dismiss' }),
    fail: googleAnswers({ type: 'error' }),
  },
});
const { provider } = phone;
const FAILED = /That sign-in didn’t work/;

async function continueWithProvider(items = [{ provider, issuer: 'issuer', clientId: 'client' }]) {
  phone.sheet.mockClear();
  server.on(accountsApi.providers, () => ({ items }));
  server.on(accountsApi.nonce, () => ({ nonce: 'once' }));
  const session = { userId: anId(), accessToken: 'access', refreshToken: 'refresh' };
  const proofs = server.on(accountsApi.platform, () => session);
  const { navigated } = await renderApp(<WelcomeScreen />, { me: null });
  // By name, this also fails if the other platform's button is there.
  const button = screen.getByRole('button', { name: /^Continue with/ });
  expect(button).toHaveAccessibleName(phone.button);
  fireEvent.press(button);
  return { proofs, navigated };
}

test("the phone's own account signs in, and is not asked for a name", async () => {
  phone.approve();
  const { proofs } = await continueWithProvider();

  await waitFor(() => expect(useSession.getState().status).toBe('signedIn'));
  expect(phone.sheet).toHaveBeenCalledWith(expect.objectContaining(phone.request));
  expect(proofs.mock.calls[0][0].body).toEqual({ provider, idToken: 'identity', nonce: 'once' });
});

test('a cancelled sheet leaves Welcome as it was', async () => {
  phone.cancel();
  const { proofs } = await continueWithProvider();

  await waitFor(() => expect(phone.sheet).toHaveBeenCalled());
  await act(() => new Promise((settled) => setTimeout(settled)));
  expect(await screen.findByRole('button', { name: phone.button, busy: false })).toBeOnTheScreen();
  expect(screen.queryByText(FAILED)).toBeNull();
  expect(proofs).not.toHaveBeenCalled();
});

test('a sheet that fails says so', async () => {
  phone.fail();
  await continueWithProvider();

  expect(await screen.findByText(FAILED)).toBeOnTheScreen();
});

test('a provider that is not set up leads to email', async () => {
  const { navigated } = await continueWithProvider([]);

  fireEvent.press(await screen.findByRole('button', { name: 'Use email' }));

  await waitFor(() =>
    expect(navigated).toHaveBeenCalledWith(expect.objectContaining({ name: 'SignUp' })),
  );
  expect(phone.sheet).not.toHaveBeenCalled();
});
