import { z } from 'zod';
import type { PracticeSet, TestForm } from '../../domain/content';
import { PARTS } from '../../domain/exam';
import type { Compilation } from './compilation';
import { idOfPath, retired, retirement } from './fields';
import { readPartFile } from './questions';

const FORM_KINDS = ['placement', 'checkpoint', 'full'] as const;
const formFile = z.strictObject({ retired });

export function readSets(compilation: Compilation, skills: Set<string>): PracticeSet[] {
  return PARTS.flatMap((part) =>
    compilation.list(new RegExp(`^practice/part${part}/[a-z0-9-]+\\.yaml$`)).flatMap((path) => {
      const [id, place] = [idOfPath(path), compilation.file(path)];
      compilation.claim('set', id, place);
      const file = readPartFile(compilation, path, part, skills);
      return file ? compilation.locate({ id, part, ...file }, place) : [];
    }),
  );
}

export function readForms(compilation: Compilation, skills: Set<string>): TestForm[] {
  return FORM_KINDS.flatMap((kind) =>
    compilation.list(new RegExp(`^tests/${kind}-\\d+(?=/)`)).flatMap((folder) => {
      const groups = PARTS.flatMap((part) => {
        const path = `${folder}/part${part}.yaml`;
        const file = readPartFile(compilation, path, part, skills);
        if (file?.retired)
          compilation.report(compilation.file(path), 'retire a form in its form.yaml');
        return file?.groups ?? [];
      });
      const settings = `${folder}/form.yaml`;
      const status =
        compilation.has(settings) && compilation.readYaml(settings, formFile, retirement);
      const form = { id: idOfPath(folder), kind, groups, ...status };
      return groups.length > 0 ? compilation.locate(form, compilation.file(folder)) : [];
    }),
  );
}
