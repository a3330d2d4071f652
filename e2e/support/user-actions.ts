import type { Page } from '@playwright/test';

type Name = string | RegExp;

export function pressControl(page: Page, role: Parameters<Page['getByRole']>[0], name: Name) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function pressButton(page: Page, name: Name) {
  return pressControl(page, 'button', name);
}

/** Presses a bottom tab, then each segment named after it. */
export async function openTab(page: Page, ...names: string[]) {
  for (const name of names) await pressControl(page, 'tab', name);
}

export function enterText(page: Page, label: Name, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}
