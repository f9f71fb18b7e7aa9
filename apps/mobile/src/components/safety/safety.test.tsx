import { likesApi } from '@td/core/api/likes';
import { safetyApi } from '@td/core/api/safety';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/render';
import { NO_ANSWER, server } from '../../../test/server';
import { ReportScreen } from '../../screens/safety/ReportScreen';
import { MemberMenu } from './MemberMenu';

const member = { id: '00000000-0000-4000-8000-0000000000b0', displayName: 'Bo' };

const press = async (name: string | RegExp, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};

async function choose(action: string) {
  await press('More options for Bo');
  await press(action);
  await screen.findByText(`${action} Bo?`);
}

// The menu's row of the same name is still closing.
const confirm = (name: string) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));

it('unmatches only after asking', async () => {
  const unmatch = server.on(likesApi.unmatch, () => undefined);
  const onGone = jest.fn();
  await renderApp(<MemberMenu member={member} matched onGone={onGone} />);

  await choose('Unmatch');
  expect(unmatch).not.toHaveBeenCalled();
  confirm('Unmatch');
  await waitFor(() => expect(onGone).toHaveBeenCalled());
  expect(unmatch).toHaveBeenCalledWith(expect.objectContaining({ path: `/matches/${member.id}` }));
});

it('says so when a block did not reach the server', async () => {
  const onGone = jest.fn();
  await renderApp(<MemberMenu member={member} onGone={onGone} />);

  await choose('Block');
  confirm('Block');
  await screen.findByText(/can’t reach the server/);
  expect(onGone).not.toHaveBeenCalled();
});

it('files one report when the block beside it needs a second try', async () => {
  const report = server.on(safetyApi.report, () => undefined);
  server.on(safetyApi.block, () => undefined).mockReturnValueOnce(NO_ANSWER);
  await renderApp(<ReportScreen route={{ params: { memberId: member.id } }} />);

  await press('Send report');
  await screen.findByText('Choose a reason.');
  await press(/Outing/, 'radio');
  await press(/Block them too/, 'switch');
  await press('Send report');
  await screen.findByText(/can’t reach the server/);
  await press('Send report');

  await screen.findByText(/They’re blocked/);
  expect(report.mock.calls).toMatchObject([[{ body: { userId: member.id, reason: 'outing' } }]]);
});

it('offers the block again once a report is sent without it', async () => {
  server.on(safetyApi.report, () => undefined);
  const block = server.on(safetyApi.block, () => undefined);
  await renderApp(<ReportScreen route={{ params: { memberId: member.id } }} />);

  await press(/Harassment/, 'radio');
  await press('Send report');
  await screen.findByText('Thank you for telling us');
  expect(block).not.toHaveBeenCalled();
  await press('Block them too');
  await screen.findByText(/They’re blocked/);
});
