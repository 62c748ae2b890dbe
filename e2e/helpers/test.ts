import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

/** Every test also fails on a console error, or on a request for anything but the app's files. */
export const test = base.extend({
  page: async ({ page, baseURL }, run) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('request', (request) => {
      if (!request.url().startsWith(`${baseURL}/`)) faults.push(`Request to ${request.url()}`);
    });
    await run(page);
    expect(faults).toEqual([]);
  },
});

export { expect };

export async function expectNoAxeViolations(page) {
  // A dialog that is still fading in would be measured as faint text.
  await page.waitForTimeout(350);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 240)}`);
  expect(found).toEqual([]);
}
