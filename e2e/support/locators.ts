import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const heading = (scope: Scope, name: string) =>
  scope.getByRole('heading', { name, exact: true });

export const dialog = (scope: Scope, name: string) => scope.getByRole('dialog', { name });

/** A member's tile or row in a list. */
export const tile = (scope: Scope, name: string) => button(scope, new RegExp(`^${name}, \\d+`));

/** The top card of Quick Match. */
export const card = (scope: Scope, name: string) =>
  scope.getByRole('group', { name: new RegExp(`^${name}, `) });

export const field = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });
