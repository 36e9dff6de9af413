import { beforeEach, describe, expect, it, vi } from 'vitest';
import { reasonOf } from '@/domain/failure';
import { never, pass, startClock } from '@/stores/testing/time';
import { withDeadline } from './deadline';

beforeEach(() => startClock());

describe('work under a deadline', () => {
  it('gives its own result or failure, and leaves no timer', async () => {
    expect(await withDeadline(async () => 'done')).toBe('done');
    await expect(withDeadline(() => Promise.reject(new Error('Broken')))).rejects.toThrow('Broken');
    await pass();
    expect(vi.getTimerCount()).toBe(0);
  });

  it('times out at 15 seconds, and is told to stop', async () => {
    const work = vi.fn(never);
    const outcome = withDeadline(work).catch(reasonOf);
    const [signal] = work.mock.lastCall;
    await pass(14_999);
    expect(signal.aborted).toBe(false);
    await pass(1);
    expect(signal.aborted).toBe(true);
    expect(await outcome).toBe('timeout');
  });
});
