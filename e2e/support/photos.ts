import type { Locator } from '@playwright/test';

/** Presses a button that opens the photo picker, and picks these files. */
export async function pickFiles(button: Locator, ...files: { buffer: Buffer; mimeType: string }[]) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files.map((file, index) => ({ name: `picture-${index}`, ...file })));
}
