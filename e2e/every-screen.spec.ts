import { readdirSync, readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { safetyApi } from '@td/core/api/safety';
import { addMessages } from '../apps/server/test/chat';
import { flirt, spendFlirts } from '../apps/server/test/flirts';
import { block, like } from '../apps/server/test/likes';
import { BERLIN, kmAway, type MemberTraits } from '../apps/server/test/members';
import { queueReport, suspend } from '../apps/server/test/safety';
import type { TestServer } from '../apps/server/test/server';
import { expectAccessible } from './support/accessibility';
import { layoutProblems, scaleText } from './support/layout';
import { button, field } from './support/locators';
import { expect, test } from './support/test';

/** A route as the app's navigation spells it, then the controls to press. Each stop is checked. */
type Visit = [route: string, ...presses: RegExp[]];

const TOURS = {
  signedOut: [
    ['welcome', /^Continue with Google/],
    ['sign-up', /^Create account/],
    ['sign-in', /^Forgot/],
  ],
  newcomer: [['onboarding']],
  free: [
    ['matches', /^Filters/, /^Near you.*town/],
    ['quick-match'],
    ['likes', /^Hidden like/, /^Continue/, /^Start VIP/],
  ],
  outOfFlirts: [
    ['flirts', /^Flirt with/],
    ['chats'],
    ['conversations/:conversationId'],
    ['membership'],
  ],
  vip: [
    ['likes', /^I liked/, /^Mutual/, /^More options/, /^Block/],
    ['likes', /^Like .* back/],
    ['members/:memberId', /^Flirt with/, /^Send a wink/],
    ['online'],
    ['chats'],
    ['conversations/:conversationId'],
  ],
  ownAccount: [
    ['me'],
    ['edit-profile', /^Photo 2/],
    ['settings'],
    ['membership'],
    ['blocked'],
    ['report/:memberId'],
    ['contact'],
    ['delete-account'],
  ],
  suspended: [['suspended']],
  moderator: [
    ['moderation', /^Photos/, /^Messages/],
    ['moderation/reports/:reportId', /^Suspend$/],
    ['moderation/suspended'],
    ['moderation/log'],
  ],
} satisfies Record<string, Visit[]>;

const WORDY = {
  displayName: 'Maximiliana Featherstonehaugh',
  pronouns: 'she/they/elle/ella',
  about: 'Night markets, bad puns and very long bike rides. '.repeat(10).trim(),
  genderIdentity: 'genderfluid',
  photos: 3,
  online: true,
} satisfies MemberTraits;

const VISITORS = {
  free: {},
  outOfFlirts: {},
  vip: { plan: 'week' },
  ownAccount: { plan: 'quarter' },
  suspended: {},
  moderator: { role: 'moderator' },
} satisfies Record<string, MemberTraits>;

test.use({
  viewport: { width: 320, height: 568 },
  permissions: ['geolocation'],
  geolocation: { latitude: BERLIN.lat, longitude: BERLIN.lng },
  contextOptions: { reducedMotion: 'reduce' },
});

async function expectSound(page: Page, stop: string) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByLabel('Loading', { exact: true }).filter({ visible: true })).toHaveCount(
    0,
  );
  await expectAccessible(page);
  for (const scale of [1, 2]) {
    const problems = async () => {
      await page.evaluate(scaleText, scale);
      return page.evaluate(layoutProblems);
    };
    await expect.poll(problems, { message: `${stop}, text at ${scale}00%` }).toEqual([]);
  }
  await page.evaluate(scaleText, 1);
}

async function tour(page: Page, visits: Visit[], ids: Record<string, string> = {}) {
  for (const [route, ...presses] of visits) {
    const path = `/app/${route.replace(/:(\w+)/, (_, name) => ids[name])}`;
    await page.goto(path);
    await expectSound(page, route);
    await expect(page).toHaveURL(new RegExp(path));
    for (const name of presses) {
      const sheets = page.getByRole('dialog');
      const scope = (await sheets.count()) > 0 ? sheets.last() : page;
      await button(scope, name).or(scope.getByRole('tab', { name })).first().click();
      await expectSound(page, `${route} > ${name.source}`);
    }
  }
}

/** Gives a member with something in every list, and the ids that the routes take. */
async function addBusyMember(server: TestServer, traits: MemberTraits) {
  const add = (more: MemberTraits = {}) => server.addMember({ ...WORDY, ...more });
  const [me, match, blocked, offender] = [await add(traits), await add(), await add(), await add()];
  for (const km of [3, 8, 20]) {
    const admirer = await add({ at: kmAway(km) });
    await like(admirer, me);
    await flirt(admirer, me, 'coffee');
  }
  await like(match, me);
  await like(me, match);
  await block(me, blocked);
  await addMessages(server, me, match, 'Hello!');
  const conversationId = await addMessages(server, match, me, WORDY.about, 'a'.repeat(80));

  const moderator = await add({ role: 'moderator' });
  await suspend(moderator, offender, WORDY.about);
  await offender.call(safetyApi.sendFeedback, { body: { topic: 'appeal', body: WORDY.about } });
  const reportId = await queueReport(moderator, blocked, match, { reason: 'fake' });
  await server.db
    .updateTable('photos')
    .set({ status: 'pending' })
    .where('position', '=', 2)
    .execute();
  return { me, offender, ids: { memberId: match.id, conversationId, reportId } };
}

test('every route of the app is on a tour', () => {
  const folder = new URL('../apps/mobile/src/navigation/', import.meta.url);
  const routes = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) => [
      ...readFileSync(new URL(file, folder), 'utf8').matchAll(/linking: '(.+?)'/g),
    ])
    .map(([, route]) => route);
  const visited = Object.values(TOURS).flatMap((visits) => visits.map(([route]) => route));
  expect(new Set(visited)).toEqual(new Set(routes));
});

test('signedOut tour: accessible, and fits a small phone', async ({ page }) => {
  await tour(page, TOURS.signedOut);
});

test('newcomer tour: accessible, and fits a small phone', async ({ server, page, signIn }) => {
  await signIn(await server.addMember({ onboarded: false }));
  await tour(page, TOURS.newcomer);
  for (const [name, digits] of Object.entries({ Day: '4', Month: '5', Year: '1996' })) {
    await field(page, name).fill(digits);
  }
  await button(page, 'Continue').click();
  await button(page, /^Yes, I’m/).click();
  await field(page, 'Name').fill(WORDY.displayName);
  await expectSound(page, 'onboarding > about you');
  await page.getByRole('radio', { name: 'Non-binary' }).click();
  await page.getByRole('checkbox', { name: 'Everyone' }).click();
  await button(page, 'Continue').click();
  await expect(button(page, 'Add a photo')).toBeVisible();
  await expectSound(page, 'onboarding > photo and place');
});

for (const [who, traits] of Object.entries(VISITORS)) {
  test(`${who} tour: accessible, and fits a small phone`, async ({ server, page, signIn }) => {
    const { me, offender, ids } = await addBusyMember(server, traits);
    if (who === 'outOfFlirts') await spendFlirts(server, me, 3);
    await signIn(who === 'suspended' ? offender : me);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await tour(page, TOURS[who as keyof typeof VISITORS], ids);
  });
}
