import { expect } from './test';

const startingWith = (words) => new RegExp(`^${words.replace(/[.*+?()]/g, '\\$&')}(?![a-z])`);

export const button = (page, words) => page.getByRole('button', { name: startingWith(words) });
export const radio = (page, words) => page.getByRole('radio', { name: startingWith(words) });
export const layer = (page, name) => page.getByRole('checkbox', { name, exact: true });

export async function openApp(page) {
  await page.goto('/');
  await expect(button(page, 'Peaks')).toBeVisible();
}

/** From Home. `choices` are Setup's chips, in the order to tap them. */
export async function startRound(page, topic, ...choices) {
  await button(page, topic).tap();
  for (const choice of choices) await radio(page, choice).tap();
  await button(page, 'Start').tap();
  await expect(page.getByTestId('prompt')).toBeVisible();
}

export async function expectScore(page, correct, wrong) {
  await expect(page.getByTestId('score-correct')).toHaveText(String(correct));
  await expect(page.getByTestId('score-wrong')).toHaveText(String(wrong));
}

export async function expectResults(page, figures) {
  for (const [name, value] of Object.entries(figures)) {
    await expect(page.getByTestId(`result-${name}`)).toHaveText(String(value));
  }
}
