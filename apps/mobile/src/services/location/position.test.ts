import * as Location from 'expo-location';
import { bestPosition } from './position';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const current = jest.mocked(Location.getCurrentPositionAsync);
const lastKnown = jest.mocked(Location.getLastKnownPositionAsync);
const at = (latitude, longitude) =>
  ({ coords: { latitude, longitude } }) as Location.LocationObject;

afterEach(() => jest.useRealTimers());

it('rounds the position before anything else sees it', async () => {
  current.mockResolvedValue(at(48.85661, 2.35222));
  expect(await bestPosition()).toEqual({ lat: 48.86, lng: 2.35 });
});

it('takes the last known position after ten seconds without one', async () => {
  jest.useFakeTimers();
  current.mockReturnValue(new Promise(() => undefined));
  lastKnown.mockResolvedValue(at(-33.86785, 151.20732));
  const found = jest.fn();
  void bestPosition().then(found);

  await jest.advanceTimersByTimeAsync(9999);
  expect(found).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(found).toHaveBeenCalledWith({ lat: -33.87, lng: 151.21 });
});

it('gives nothing, for a town to be asked, when the phone has no position at all', async () => {
  current.mockRejectedValue(new Error('Location services are off.'));
  lastKnown.mockResolvedValue(null);
  expect(await bestPosition()).toBeUndefined();
});
