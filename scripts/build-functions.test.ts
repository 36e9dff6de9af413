import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { edit, type Files, setOf, writeProject } from './content/testing/sample';

function buildFunctions(changes?: Files) {
  const { root } = writeProject(changes);
  for (const folder of ['functions/src', 'public/media'])
    mkdirSync(join(root, folder), { recursive: true });
  writeFileSync(join(root, 'functions/src/index.ts'), '');
  const command = [require.resolve('tsx/cli'), join(__dirname, 'build-functions.ts')];
  const { status, stderr } = spawnSync(process.execPath, command, { cwd: root, encoding: 'utf8' });
  return { status, stderr, folders: readdirSync(join(root, 'functions')) };
}

describe('publishing', { timeout: 60_000 }, () => {
  it('builds a sound course', () => {
    expect(buildFunctions()).toMatchObject({ status: 0, folders: expect.arrayContaining(['lib']) });
  });

  it('builds nothing while one file is broken', () => {
    expect(buildFunctions(edit(setOf(5), 'answer: B', 'answer: E'))).toEqual({
      status: 1,
      stderr: expect.stringContaining('p5-99.yaml:5: questions.answer'),
      folders: ['src'],
    });
  });
});
