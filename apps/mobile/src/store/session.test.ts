import AsyncStorage from '@react-native-async-storage/async-storage';
import { sessionsApi } from '@td/core/api/sessions';
import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { aCard, anAccount } from '../../test/fixtures';
import { signIn } from '../../test/render';
import { server } from '../../test/server';
import { readRefreshToken } from '../services/api/refreshToken';
import { queryClient } from '../services/queryClient';
import { writeStored } from '../services/storage';
import { onSignOut, restoreSession, signOut, useSession } from './session';
import { addMatch, useSwipes } from './swipes';
import './uploads';

test('a restart resumes from the phone alone, with the cached account', async () => {
  const me = anAccount();
  await signIn(me);
  await writeStored('me', me);
  queryClient.clear();
  useSession.setState({ status: 'restoring' });

  await restoreSession();

  expect(useSession.getState().status).toBe('signedIn');
  expect(queryClient.getQueryData(['me'])).toEqual(me);
});

test('a reinstall starts signed out although the keychain still has a token', async () => {
  const logouts = server.on(sessionsApi.logout, () => undefined);
  await signIn();
  await AsyncStorage.clear();

  await restoreSession();

  expect(useSession.getState().status).toBe('signedOut');
  expect(await readRefreshToken()).toBeUndefined();
  await waitFor(() => expect(logouts).toHaveBeenCalledTimes(1));
});

test("signing out leaves nothing of the member's, even if one clean-up fails", async () => {
  const logouts = server.on(sessionsApi.logout, () => undefined);
  onSignOut(() => {
    throw new Error('The disk is full.');
  });
  await signIn();
  await writeStored('draft', 'See you at eight');
  queryClient.setQueryData(['photo', '/photos/1'], 'data:image/jpeg;base64,');
  addMatch(aCard());
  const picked = new File(Paths.cache, 'ImagePicker', 'left-by-a-crash.jpeg');
  picked.create({ intermediates: true });

  await signOut();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await readRefreshToken()).toBeUndefined();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(useSwipes.getState().matches).toEqual([]);
  expect(picked.exists).toBe(false);
  await waitFor(() => expect(logouts).toHaveBeenCalled());
  expect(logouts.mock.calls[0][0].body).toEqual({ refreshToken: 'refresh' });
});
