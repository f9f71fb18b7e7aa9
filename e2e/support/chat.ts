import type { Page, WebSocketRoute } from '@playwright/test';

export const messageField = (page: Page) => page.getByRole('textbox', { name: 'Message' });

/** The bubbles of the open conversation, top to bottom. */
export const bubbles = (page: Page) => page.getByRole('log').getByRole('article');

export const bubble = (page: Page, text: string) => bubbles(page).filter({ hasText: text });

export async function write(page: Page, text: string) {
  await messageField(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Stands between a page and the socket, which going offline in Playwright does not close. */
export async function interceptSocket(page: Page) {
  const open = new Set<WebSocketRoute>();
  const network = {
    isDown: false,
    /** The connection drops in place of the next frame of this type from the server. */
    dropAt: undefined as string | undefined,
    async setDown(isDown: boolean) {
      network.isDown = isDown;
      if (isDown) await Promise.all([...open].map((socket) => socket.close()));
    },
  };
  await page.routeWebSocket('**/ws', (socket) => {
    if (network.isDown) return socket.close();
    open.add(socket);
    let isCut = false;
    socket.connectToServer().onMessage((frame) => {
      if (isCut) return;
      if (JSON.parse(String(frame)).type !== network.dropAt) return socket.send(frame);
      isCut = true;
      network.dropAt = undefined;
      return socket.close();
    });
  });
  return network;
}
