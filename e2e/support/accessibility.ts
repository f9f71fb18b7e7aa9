import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Polls, because text that is still fading in has too little contrast for a moment. */
export async function expectAccessible(page: Page) {
  await expect.poll(() => seriousFindings(page), { timeout: 30_000 }).toEqual([]);
}
