import { isUtf8 } from 'node:buffer';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import type { z } from 'zod';
import type { MediaPath } from '../../domain/content';
import { mediaName, type MediaSource } from '../media/source';
import { type Fault, formatPlace, Place } from './fault';
import { parseYaml } from './parse-yaml';

const SYSTEM_FILE = /(^|\/)(\.|Thumbs\.db$|desktop\.ini$)|~$/;

/** Reads a content folder and gathers faults, media and places. Paths are relative, with `/`. */
export class Compilation {
  readonly faults: Fault[] = [];
  readonly media: [MediaPath, MediaSource][] = [];
  readonly unread: Set<string>;
  private readonly paths: string[];
  private readonly places = new Map<object, Place>();
  private readonly claims = new Map<string, Place>();

  constructor(private readonly dir: string) {
    this.paths = readdirSync(dir, { recursive: true, encoding: 'utf8' })
      .map((path) => path.replaceAll(sep, '/'))
      .filter((path) => !SYSTEM_FILE.test(path) && statSync(join(dir, path)).isFile())
      .sort(new Intl.Collator('en', { numeric: true }).compare);
    this.unread = new Set(this.paths);
  }

  /** The distinct matches of `pattern` among the paths, in course order. */
  list(pattern: RegExp) {
    return [...new Set(this.paths.flatMap((path) => pattern.exec(path)?.[0] ?? []))];
  }

  has(path: string) {
    return this.paths.includes(path);
  }

  /** The path as the disk spells it, since macOS decomposes the accents in a name. */
  find(path: string) {
    return this.paths.find((known) => known.normalize('NFC') === path);
  }

  file(path: string) {
    return new Place(join(this.dir, path));
  }

  report(place: Place, cause: string): undefined {
    this.faults.push(place.fault(cause));
  }

  readText(path: string) {
    const place = this.file(path);
    if (!this.has(path)) return this.report(place, 'the file is missing');
    this.unread.delete(path);
    const bytes = readFileSync(place.file);
    if (!isUtf8(bytes)) return this.report(place, 'save the file as UTF-8');
    const text = new TextDecoder().decode(bytes);
    if (!text.trim()) return this.report(place, 'the file is empty');
    // No-break spaces come unseen with pasted text, and would keep a line from wrapping.
    return text.replace(/\r\n?/g, '\n').replaceAll('\u00A0', ' ').normalize('NFC');
  }

  /** Gives nothing, and keeps none of the file's media, if reading or `build` finds a fault. */
  readYaml<S, T>(path: string, schema: z.ZodType<S>, build: (source: S, place: Place) => T) {
    const text = this.readText(path);
    if (text === undefined) return undefined;
    const parsed = parseYaml(this.file(path).file, text, schema);
    if ('faults' in parsed) {
      this.faults.push(...parsed.faults);
      return undefined;
    }
    const [faultCount, mediaCount] = [this.faults.length, this.media.length];
    const built = build(parsed.value, parsed.place);
    if (this.faults.length === faultCount) return built;
    this.media.length = mediaCount;
    return undefined;
  }

  /** Reports a name that the course already uses. */
  claim(kind: string, name: string, place: Place) {
    const label = `${kind} "${name}"`;
    const first = this.claims.get(label);
    if (first) this.report(place, `${label} is already used at ${formatPlace(first)}`);
    else this.claims.set(label, place);
  }

  addMedia(source: MediaSource, place: Place): MediaPath {
    const name = mediaName(source);
    this.media.push([name, this.locate(source, place)]);
    return name;
  }

  /** Remembers where a compiled item was written, so that the quality checks can name its line. */
  locate<T extends object>(item: T, place: Place): T {
    this.places.set(item, place);
    return item;
  }

  placeOf = (item: object) => this.places.get(item) ?? this.file('');
}
