import { AxeBuilder } from '@axe-core/playwright';
import { STORIES } from '@/scripts/learners/stories';
import { expect, test } from './support';
import { screensOf } from './support/screens';

/** Names whatever sticks out at the side, or is too small for a thumb. */
const layoutFaults = () =>
  [
    ...document.querySelectorAll(
      '[dir=auto], [role=button], [role=radio], [role=tab], [role=switch]',
    ),
  ]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      const { left, right, width, height } = element.getBoundingClientRect();
      const small = element.matches('[role]:not([dir])') && Math.min(width, height) < 43.5;
      return small || left < 0 || right > innerWidth + 0.5;
    })
    .map((element) => element.ariaLabel ?? element.textContent);

async function expectUsable(page, screen) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: /Loading|Đang tải/ })).toBeHidden();
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
  expect.soft([...serious, ...(await page.evaluate(layoutFaults))], screen).toEqual([]);
}

test.use({ viewport: { width: 320, height: 568 } });

test('every screen is usable in Vietnamese on a small phone', async ({ app, page }) => {
  test.setTimeout(300_000);
  const learner = await app.signInAs(STORIES['one-month']);
  await app.openTab('Account');
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();
  for (const [screen, address] of Object.entries(screensOf(learner))) {
    await page.goto(address);
    await expectUsable(page, screen);
  }
});

test('so are sign-in, the runner, its dialogs and an explained answer', async ({ app, page }) => {
  await page.goto('/');
  await app.tap('Sign in');
  await expectUsable(page, 'sign-in');
  await app.signUp();
  await app.tap('Start');
  await app.answer(app.questions);
  await expectUsable(page, 'runner');
  await app.tap('All questions');
  await expectUsable(page, 'palette');
  await app.confirm('Submit');
  await expectUsable(page, 'submit dialog');
  await page.goto('/practice/p5-01');
  await app.answerAll(() => false);
  await expectUsable(page, 'explanation');
  await app.tap('Finish');
  await expectUsable(page, 'end of a set');
});

test('with reduced motion, a pass is celebrated without confetti', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const { state } = await app.signInAs({
    daysAgo: 1,
    play: (learner) =>
      STORIES['checkpoint-ready'].play(learner).then(() => learner.sit({ kind: 'checkpoint' })),
  });
  await page.goto(`/attempts/${state.questions.tests[1].attemptId}/result`);
  await expect(app.heading('Milestone passed!')).toBeVisible();
  await expect(page.getByTestId('confetti')).not.toBeAttached();
});
