import { openApp } from './helpers/app';
import { expect, test } from './helpers/test';

test('Home is shown before the map’s libraries load, and they load unasked', async ({ page }) => {
  await page.addInitScript(() => {
    window.hasReanimated = () => '_WORKLET' in window;
    new MutationObserver(() => {
      if (document.querySelector('[aria-label^=Peaks]'))
        window.hadItAtHome ??= window.hasReanimated();
    }).observe(document, { subtree: true, childList: true });
  });
  await openApp(page);
  expect(await page.evaluate('hadItAtHome')).toBe(false);
  await expect.poll(() => page.evaluate('hasReanimated()')).toBe(true);
});
