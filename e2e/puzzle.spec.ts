import { expectResults, expectScore, openApp, radio, startRound } from './helpers/app';
import { featureNamed, slide } from './helpers/map';
import { answerFromList, askedByName, dragPiece, playFind } from './helpers/play';
import { expect, test } from './helpers/test';

const state = (name) => featureNamed('state', name);

test.beforeEach(({ page }) => openApp(page));

for (const [width, height] of [
  [320, 568],
  [844, 390],
  [820, 1180],
]) {
  test(`check 5 at ${width} × ${height}: Utah over Nevada returns to the tray`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await startRound(page, 'States', 'Puzzle', 'West');
    for (const misses of [1, 2]) {
      await dragPiece(page, state('Utah'), state('Nevada'));
      await expect(page.getByTestId('feedback')).toContainText('Miss.');
      await expectScore(page, 0, misses);
      await expect(page.getByTestId('held-piece')).toHaveCount(0);
    }
    await dragPiece(page, state('Utah'), state('Utah'));
    await expect(radio(page, 'Utah')).toHaveCount(0);
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '1');
  });
}

/** Whether the held piece is still on screen a frame after its drop was scored. */
async function glidesAfterDrop(page, piece) {
  const watching = await page.evaluateHandle(() => ({
    result: new Promise((resolve) => {
      const bar = document.querySelector('[role=progressbar]');
      const isHeld = () => document.querySelector('[data-testid=held-piece]') !== null;
      new MutationObserver(() => resolve(isHeld())).observe(bar, { attributes: true });
    }),
  }));
  await dragPiece(page, piece, piece);
  return watching.evaluate(({ result }) => result);
}

test('check 10: under reduced motion, turned on mid-round, pieces place at once', async ({
  page,
}) => {
  await startRound(page, 'States', 'Puzzle', 'Southwest');
  expect(await glidesAfterDrop(page, state('Texas'))).toBe(true);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect(page.getByTestId('held-piece')).toHaveCount(0);
  for (const name of ['Arizona', 'Oklahoma', 'New Mexico']) {
    expect(await glidesAfterDrop(page, state(name))).toBe(false);
  }
  await expectResults(page, { correct: 4, accuracy: '100%' });
});

test('a small piece shows above the finger, and putting it back is free', async ({ page }) => {
  await startRound(page, 'States', 'Puzzle', 'Northeast');
  const tray = await page.getByTestId('tray').boundingBox();
  const onTray = { x: 200, y: tray.y + 4 };
  await dragPiece(page, state('Rhode Island'), onTray, {
    beforeLift: async () => {
      const tag = page.getByTestId('held-tag');
      await expect(tag.locator('svg')).toBeVisible();
      const bottom = () => tag.evaluate((node) => node.getBoundingClientRect().bottom);
      await expect.poll(bottom).toBeLessThan(onTray.y - 22);
    },
  });
  await expect(page.getByTestId('held-piece')).toHaveCount(0);
  await expectScore(page, 0, 0);
  await expect(page.getByTestId('timer')).not.toHaveText('0:00');
});

test('the puzzle can be finished without dragging', async ({ page }) => {
  await startRound(page, 'States', 'Puzzle', 'Southwest');
  await radio(page, 'Oklahoma').tap();
  expect((await askedByName(page, 'state')).name).toBe('Oklahoma');
  await answerFromList(page, state('Texas'));
  await playFind(page, 'state', answerFromList);
  await expectResults(page, { correct: 3, wrong: 1 });
});

test('a sideways swipe scrolls the tray and moves no piece', async ({ page }) => {
  await startRound(page, 'States', 'Puzzle');
  const prompt = await page.getByTestId('prompt').innerText();
  const first = page.getByTestId('piece').first();
  const { y } = await first.boundingBox();
  await slide(page, [
    [
      { x: 300, y: y + 30 },
      { x: 60, y: y + 40 },
    ],
  ]);
  await expect(first).not.toBeInViewport();
  await expect(page.getByTestId('prompt')).toHaveText(prompt);
  await expectScore(page, 0, 0);
});
