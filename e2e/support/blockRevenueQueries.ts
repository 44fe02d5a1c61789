import type { Page } from '@playwright/test';

/** From the next launch, the database worker receives no query of revenue, so each stays pending. */
export async function blockRevenueQueries(page: Page) {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message: unknown) {
      if (!JSON.stringify(message).includes('revenueMinor')) {
        postMessage.call(this, message);
      }
    };
  });
}
