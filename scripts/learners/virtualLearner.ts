import { randomUUID } from 'node:crypto';
import {
  TEST_STORE,
  type ApiReply,
  type ApiRequest,
  type InputOf,
  type Operation,
  type Revisions,
} from '@/domain/api';
import { MINUTE } from '@/domain/calendar';
import { questionsOf } from '@/domain/content';
import { todaysTasks } from '@/domain/dailyTasks';
import type { Learner } from '@/domain/learner';
import { sizeOfTest, type Paper, type TestChoice } from '@/domain/paper';
import { planItems } from '@/domain/planProgress';
import { activeMilestone } from '@/domain/roadmap';
import type { LearnerState } from '@/domain/state';
import { handleRequest } from '@/functions/src/api';
import type { Server } from '@/functions/src/server';
import { ability, answersTo, leadUpTo, optionFor, type Ability, type Work } from './answers';

const FLAWLESS = ability(1);

/** Plays a learner against the real operations, on a clock of its own. */
export class VirtualLearner implements Learner {
  state = {} as LearnerState;
  known: Revisions = {};

  constructor(
    readonly server: Server,
    readonly uid: string,
    public now: number,
  ) {}

  get catalog() {
    return this.server.library.catalog;
  }

  send(data: ApiRequest) {
    return handleRequest(this.server, { uid: this.uid, now: this.now, data });
  }

  async call<Op extends Operation>(op: Op, input: InputOf<Op>) {
    const { uid: accountId, known } = this;
    const { output, update } = (await this.send({ op, input, accountId, known })) as ApiReply<Op>;
    this.state = { ...this.state, ...update?.documents };
    this.known = update?.revisions ?? known;
    return output;
  }

  openApp(timeZone = 'Asia/Ho_Chi_Minh') {
    return this.call('home', { timeZone });
  }

  setTarget(target: number) {
    return this.call('setTarget', { changeId: randomUUID(), target });
  }

  renew(productId: string) {
    const token = JSON.stringify({ productId, accountId: this.uid });
    return this.call('renew', { store: TEST_STORE, transactionId: randomUUID(), token });
  }

  /** Lets the minutes pass as study time, and syncs them with the given events. */
  spend(minutes: number, actions: object[] = []) {
    const from = this.now;
    this.now += Math.round(minutes * MINUTE);
    const events = [...actions, { type: 'timeStudied', from, to: this.now }];
    return this.call('sync', {
      changeId: randomUUID(),
      events: events.map((event) => ({ ...event, id: randomUUID(), at: this.now })),
    });
  }

  study(work: Work & { minutes?: number }, isRight = FLAWLESS) {
    const { kind, minutes = 1 } = work;
    const answers = answersTo(work, this, this.server.library, isRight);
    const run = { type: 'answer', activity: kind, runId: randomUUID(), assisted: false };
    return this.spend(minutes, [
      ...leadUpTo(work, answers),
      ...answers.map((answer) => ({ ...run, ...answer })),
    ]);
  }

  answersFor({ sections }: Paper, isRight: Ability) {
    const given = new Set(
      questionsOf(sections.flatMap(({ groups }) => groups)).map(({ id }) => id),
    );
    const groups = this.server.library.forms.flatMap((form) => form.groups);
    return Object.fromEntries(
      groups.flatMap(({ part, questions }) =>
        questions
          .filter(({ id }) => given.has(id))
          .map((question) => [question.id, optionFor(question, isRight(part))]),
      ),
    );
  }

  async sit(test: TestChoice, isRight = FLAWLESS) {
    const paper = await this.call('startTest', test);
    await this.spend(sizeOfTest(test).minutes);
    const answers = this.answersFor(paper, isRight);
    return this.call('submitTest', { attemptId: paper.attemptId, answers, finishedAt: this.now });
  }

  async doTodaysTasks(dailyMinutes: number, isRight = FLAWLESS) {
    for (const task of todaysTasks(this, dailyMinutes).tasks) {
      if (task.kind === 'checkpoint') await this.sit({ kind: 'checkpoint' }, isRight);
      else await this.study(task, isRight);
    }
  }

  /** Quizzes are always passed, so that the plan does get done. */
  async finishPlan(isRight = FLAWLESS) {
    const plan = activeMilestone(this.state)?.plan;
    for (const task of plan ? planItems(this, plan).flatMap(({ tasks }) => tasks) : []) {
      if (task.kind !== 'checkpoint')
        await this.study(task, task.kind === 'set' ? isRight : FLAWLESS);
    }
  }
}
