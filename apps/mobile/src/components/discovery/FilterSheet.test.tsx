import { discoveryApi } from '@td/core/api/discovery';
import { profilesApi } from '@td/core/api/profiles';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { anAccount } from '../../../test/fixtures';
import { renderApp } from '../../../test/render';
import { later, NO_ANSWER, server } from '../../../test/server';
import { queryClient } from '../../services/queryClient';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';

const adjust = (label, actionName) =>
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
const chip = (name) => screen.getByRole('checkbox', { name });

async function openSheet(profile = {}) {
  const me = anAccount({}, profile);
  server.on(discoveryApi.count, ({ query }) => ({
    count: Math.min(query.km, 100),
    capped: query.km > 100,
  }));
  const saves = server.on(profilesApi.update, ({ body }) => ({
    ...me,
    profile: { ...me.profile, ...body },
  }));
  await renderApp(<FilterSheet visible onClose={jest.fn()} onChangePlace={jest.fn()} />, { me });
  await screen.findByText(/^Show \d+/);
  return async () => {
    fireEvent.press(await screen.findByText(/^Show \d+/));
    await waitFor(() => expect(saves).toHaveBeenCalled());
    // Closed, as saving closes it, so that its delayed count does not outlive the test.
    screen.unmount();
    return saves.mock.calls[0][0].body;
  };
}

test('a screen reader moves the age thumbs, which cannot pass each other', async () => {
  const save = await openSheet({ filterAgeMin: 29, filterAgeMax: 30 });

  adjust('Youngest age', 'increment');
  adjust('Youngest age', 'increment');
  adjust('Oldest age', 'decrement');

  expect(screen.getByLabelText('Youngest age')).toHaveAccessibilityValue({ text: '30' });
  expect(screen.getByText('30–30')).toBeOnTheScreen();
  expect(await save()).toEqual({ filterAgeMin: 30 });
});

test('the distance slider is finer at the near end, and the count follows it', async () => {
  await openSheet();

  fireEvent(screen.getByLabelText('Distance'), 'valueChange', 1);
  expect(await screen.findByText('Show 10 members')).toBeOnTheScreen();

  fireEvent(screen.getByLabelText('Distance'), 'valueChange', 14);
  expect(screen.getByText('Up to 400 km')).toBeOnTheScreen();
  expect(await screen.findByText('Show 100+ members')).toBeOnTheScreen();
});

test('the chips never offer a search for cis members only', async () => {
  const save = await openSheet({ interestedIn: ['woman', 'man'] });
  expect(chip('Trans women')).toBeChecked();

  fireEvent.press(chip('Trans women'));

  expect(chip('All women')).not.toBeChecked();
  expect(await save()).toEqual({ filterIdentities: ['trans_man', 'man'] });
});

test('Reset goes back to the defaults, and to following the interests', async () => {
  const save = await openSheet({
    filterAgeMin: 40,
    filterDistanceKm: 5,
    filterIdentities: ['agender'],
  });

  fireEvent.press(screen.getByRole('button', { name: 'Reset' }));

  expect(await save()).toEqual({
    filterAgeMin: 18,
    filterAgeMax: 99,
    filterDistanceKm: 50,
    filterIdentities: null,
  });
});

test('a filter that could not be removed comes back, with a message', async () => {
  server.on(profilesApi.update, () => NO_ANSWER);
  await renderApp(<FilterChips onOpen={jest.fn()} />, {
    me: anAccount({}, { filterDistanceKm: 10 }),
  });

  fireEvent.press(screen.getByRole('button', { name: 'Remove filter: 10 km' }));

  expect(await screen.findByText(/can’t reach the server/)).toBeOnTheScreen();
  expect(await screen.findByText('10 km')).toBeOnTheScreen();
});

describe('two filters removed before the first is saved', () => {
  const me = anAccount({}, { filterAgeMin: 40, filterDistanceKm: 10 });
  const removable = () => screen.queryAllByRole('button', { name: /^Remove filter/ });

  async function removeBoth() {
    const answers = [later(), later()];
    const waiting = [...answers];
    const saves = server.on(profilesApi.update, () => waiting.shift());
    await renderApp(<FilterChips onOpen={jest.fn()} />, { me });
    for (const left of [1, 0]) {
      fireEvent.press(removable()[0]);
      await waitFor(() => expect(removable()).toHaveLength(left));
    }
    return { answers, saves };
  }

  test('stay removed while the second is on its way', async () => {
    const { answers, saves } = await removeBoth();

    answers[0].resolve({ ...me, profile: { ...me.profile, filterAgeMin: 18 } });
    await waitFor(() => expect(saves).toHaveBeenCalledTimes(2));

    await expect(screen.findByText('10 km', {}, { timeout: 200 })).rejects.toThrow();
  });

  test('both come back when neither is saved', async () => {
    const { answers } = await removeBoth();

    for (const answer of answers) answer.resolve(NO_ANSWER);
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));

    await waitFor(() => expect(removable()).toHaveLength(2));
  });
});
