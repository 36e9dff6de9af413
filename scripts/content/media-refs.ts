import { readFileSync } from 'node:fs';
import type { MediaPath } from '../../domain/content';
import { sceneSchema, sceneSvg } from '../media/scenes';
import { shortHash } from '../media/source';
import type { Compilation } from './compilation';
import type { Place } from './fault';

type OwnKind = 'recording' | 'photo';

/** The editor's own file, if the field at `place` names one. */
export function ownMedia(
  compilation: Compilation,
  kind: OwnKind,
  name: string | undefined,
  place: Place,
): MediaPath | undefined {
  if (!name) return undefined;
  const path = compilation.find(`own/${name}`);
  if (!path) return compilation.report(place, `own/${name} is missing`);
  const { file } = compilation.file(path);
  return compilation.addMedia({ kind, file, digest: shortHash(readFileSync(file)) }, place);
}

export function sceneMedia(
  compilation: Compilation,
  name: string | undefined,
  place: Place,
): MediaPath | undefined {
  if (!name) return undefined;
  const path = `scenes/${name}.yaml`;
  if (!compilation.has(path)) return compilation.report(place, `${path} is missing`);
  const svg = compilation.readYaml(path, sceneSchema, (scene) => sceneSvg(scene));
  if (!svg) return compilation.report(place, `${path} has faults`);
  return compilation.addMedia({ kind: 'scene', svg }, place);
}
