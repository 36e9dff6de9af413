import { Failure } from '@/domain/failure';
import { Refusal, type RefusalReason } from '@/domain/refusal';
import { never, sleep } from './time';

/** What befalls one call. With nothing set, it is answered at once. */
export interface Fate {
  requestTakes?: number;
  replyTakes?: number;
  drop?: 'request' | 'reply';
  /** A drop goes unnoticed, so the call never ends. */
  hang?: boolean;
  /** The server gets the request a second time, this much later. */
  repeatAfter?: number;
  refuse?: RefusalReason;
}

export const HANG: Fate = { drop: 'request', hang: true };

export interface Message {
  op: string;
  input: unknown;
  accountId: string;
}

export const asJson = <T>(value: T) => JSON.parse(JSON.stringify(value ?? null)) as T;

/** One device's link to the server. */
export class Network {
  online = true;
  sent: Message[] = [];
  /** The fate of each call that `next` has not settled. */
  usually: (message: Message) => Fate = () => ({});
  private planned: { op: string; fate: Fate }[] = [];

  /** Sets the fate of the next call of one operation. */
  next(op: string, fate: Fate) {
    this.planned.push({ op, fate });
  }

  inputsOf = (op: string) => this.sent.filter((sent) => sent.op === op).map(({ input }) => input);

  private fateOf(message: Message) {
    const plan = this.planned.find(({ op }) => op === message.op);
    this.planned = this.planned.filter((other) => other !== plan);
    return plan?.fate ?? this.usually(message);
  }

  async carry<Sent extends Message, Reply>(original: Sent, serve: (sent: Sent) => Promise<Reply>) {
    if (!this.online) throw new Failure('offline');
    const message = asJson(original);
    this.sent.push(message);
    const fate = this.fateOf(message);
    const lose = () => (fate.hang ? never() : Promise.reject(new Failure('unreachable')));

    await sleep(fate.requestTakes ?? 0);
    if (fate.refuse) throw new Refusal(fate.refuse);
    if (fate.drop === 'request') return lose();
    if (fate.repeatAfter !== undefined) {
      void Promise.allSettled([sleep(fate.repeatAfter).then(() => serve(message))]);
    }
    const reply = serve(message);
    await Promise.allSettled([reply]);
    await sleep(fate.replyTakes ?? 0);
    return fate.drop === 'reply' ? lose() : asJson(await reply);
  }
}
