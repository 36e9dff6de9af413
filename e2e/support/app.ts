import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { PASSWORD, seedLearner } from '@/scripts/learners/seed';
import { TEST_STACK } from '@/scripts/stack/stack';
import { rightPlace } from './course';

export const newEmail = () => `${randomUUID()}@example.com`;

export const NEW_ROADMAP = {
  daysAgo: 0,
  async play(learner) {
    await learner.call('skipPlacement', null);
    await learner.setTarget(500);
  },
};

/** Does in one page what a learner would do. */
export class App {
  constructor(readonly page: Page) {}

  button(name) {
    return this.page.getByRole('button', { name, exact: typeof name === 'string' });
  }

  heading(name) {
    return this.page.getByRole('heading', { name, exact: typeof name === 'string' });
  }

  /** Covered screens stay in the page, so only text that is in view counts. */
  text(words) {
    return this.page
      .getByText(words)
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  section(name) {
    return this.page.getByRole('group', { name, exact: true });
  }

  tap(name) {
    return this.button(name).click();
  }

  confirm(name) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  async fillCredentials(email, password = PASSWORD) {
    await this.page.getByLabel('E-mail').fill(email);
    await this.page.getByLabel('Password').fill(password);
  }

  async signUp(email = newEmail()) {
    await this.page.goto('/');
    await this.tap('Create account');
    await this.fillCredentials(email);
    await this.tap('Create account');
    await expect(this.heading('Placement test')).toBeVisible();
    return email;
  }

  async signIn(email) {
    if (this.page.url() === 'about:blank') await this.page.goto('/');
    await this.fillCredentials(email);
    await this.tap('Sign in');
    await expect(this.button('Synced')).toBeVisible();
  }

  /** Signs in as a new account that has lived the story. */
  async signInAs(story = NEW_ROADMAP) {
    const email = newEmail();
    const learner = await seedLearner(TEST_STACK, email, story);
    await this.signIn(email);
    return learner;
  }

  async signOut() {
    await this.openTab('Account');
    await this.tap('Sign out');
    await this.confirm('Sign out');
    await expect(this.heading('Welcome')).toBeVisible();
  }

  async saveTarget(typed) {
    await this.page.getByLabel('Target score').fill(typed);
    await this.tap('Save');
  }

  /** The operations that the page calls from now on. */
  recordCalls() {
    const calls = [];
    this.page.on('request', (request) => {
      if (request.url().endsWith('/api')) calls.push(request.postDataJSON().data.op);
    });
    return calls;
  }

  async setOffline(offline) {
    await this.page.context().setOffline(offline);
    await expect.poll(() => this.page.evaluate(() => navigator.onLine)).toBe(!offline);
  }

  setInBackground(hidden) {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      hidden ? 'hidden' : 'visible',
    );
  }

  /** From the next page load, `sound` tells what the browser is really playing. */
  listen() {
    return this.page.addInitScript(() => {
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        window.sounding = this;
        return play.call(this);
      };
    });
  }

  sound() {
    return this.page.evaluate(
      () =>
        window.sounding && {
          position: window.sounding.currentTime,
          speed: window.sounding.playbackRate,
        },
    );
  }

  clipUnderWay() {
    const bar = this.page.getByRole('progressbar', { name: 'Audio position' });
    return expect(bar).toHaveAttribute('aria-valuenow', /^[1-9]/);
  }

  get questions() {
    return this.page.locator('[data-testid^="question-"]:visible');
  }

  async answer(card, rightly = true) {
    const { id, shown } = await card.evaluate((element) => ({
      id: element.dataset.testid.replace('question-', ''),
      shown: [...element.querySelectorAll('[role=radio]')].map((option) =>
        option.ariaLabel.slice(3),
      ),
    }));
    const place = (rightPlace(id, shown) + (rightly ? 0 : 1)) % shown.length;
    await card.getByRole('radio').nth(place).click();
    return id;
  }

  /** Answers from here to the last page, or until `count` are answered. Returns their ids. */
  async answerAll(isRight = (_number) => true, count = Infinity) {
    const ids = [];
    for (;;) {
      await this.questions.first().waitFor();
      for (const card of await this.questions.all()) {
        ids.push(await this.answer(card, isRight(ids.length + 1)));
        if (ids.length >= count) return ids;
      }
      if (!(await this.button('Next').isVisible())) return ids;
      await this.tap('Next');
    }
  }

  /** A set, a quiz or grammar practice, up to its score. */
  async finishRun(isRight?) {
    const ids = await this.answerAll(isRight);
    await this.tap('Finish');
    return ids;
  }

  async submitTest() {
    await this.tap('All questions');
    await this.confirm('Submit');
    await this.confirm('Submit');
    await expect(this.score).toBeVisible();
  }

  get score() {
    return this.page.locator('[data-testid=score]:visible');
  }
}
