import { photosApi } from '@td/core/api/photos';
import { profilesApi } from '@td/core/api/profiles';
import { fireEvent, screen } from '@testing-library/react-native';
import { anAccount } from '../../../test/fixtures';
import { renderApp } from '../../../test/render';
import { server } from '../../../test/server';
import { discardFile } from '../../services/photoPicker/files';
import { photoQuery } from '../../services/photos';
import { queryClient } from '../../services/queryClient';
import { OnboardingScreen } from './OnboardingScreen';

const mockResize = jest.fn();
const mockSave = jest.fn(async () => ({ uri: 'file:///cache/converted.jpg' }));

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets: [
      { uri: 'file:///cache/picked.jpg', mimeType: 'image/heic', width: 3024, height: 4032 },
    ],
  }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: mockSave, release: jest.fn() }),
      release: jest.fn(),
    }),
  },
}));
jest.mock('../../services/photoPicker/files', () => ({
  ...jest.requireActual('../../services/photoPicker/files'),
  discardFile: jest.fn(),
}));

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

it.each([
  ['30', '2', '2000'],
  ['1', '13', '2000'],
  ['1', '1', '99'],
  ['1', '1', '2999'],
])('refuses %s/%s/%s as a birthdate, until it is put right', async (Day, Month, Year) => {
  await renderApp(<OnboardingScreen />, { me: anAccount({ onboarded: false, profile: null }) });
  const enter = (parts) =>
    Object.entries(parts).forEach(([label, digits]) =>
      fireEvent.changeText(screen.getByLabelText(label), digits),
    );
  enter({ Day, Month, Year });
  await press('Continue');
  expect(await screen.findByText(/isn’t a real date/)).toBeOnTheScreen();

  enter({ Day: '29', Month: '2', Year: '2000' });
  await press('Continue');
  expect(await screen.findByText(/You entered February 29, 2000/)).toBeOnTheScreen();
  expect(screen.queryByText(/isn’t a real date/)).toBeNull();
});

it('chooses no identity or interest for a newcomer', async () => {
  const blank = { displayName: null, genderIdentity: null, interestedIn: [] };
  await renderApp(<OnboardingScreen />, { me: anAccount({ onboarded: false }, blank) });
  await press('Continue');
  for (const message of [
    'Enter some text.',
    'Choose the one that fits best.',
    'Choose at least one.',
  ]) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
});

it('has a HEIC picture converted and shrunk for upload, and leaves no copy behind', async () => {
  const photo = {
    key: 'k',
    url: '/photos/k',
    thumbUrl: '/photos/k/thumb',
    order: 0,
    status: 'approved',
  } as const;
  const uploaded = server.on(photosApi.upload, () => photo);
  queryClient.setQueryData(photoQuery(photo.thumbUrl).queryKey, 'data:image/jpeg;base64,');
  server.on(profilesApi.me, () => anAccount({ onboarded: false }, { photos: [photo] }));
  await renderApp(<OnboardingScreen />, { me: anAccount({ onboarded: false }) });
  await press('Add a photo');

  expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
  expect(mockResize).toHaveBeenCalledWith({ height: 1080 });
  expect(mockSave).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(uploaded).toHaveBeenCalledTimes(1);
  expect(jest.mocked(discardFile).mock.calls.flat()).toEqual([
    'file:///cache/picked.jpg',
    'file:///cache/converted.jpg',
  ]);
});
