import { STORAGE_FORMAT } from '@/domain/state';

/** The part of AsyncStorage that the app uses. */
export interface Device {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** A folder of JSON values. Nothing can reach outside it, so accounts cannot leak into each other. */
export interface Storage<T = unknown> {
  keys(): Promise<string[]>;
  read<Value extends T = T>(key: string): Promise<Value | undefined>;
  readAll(keys?: string[]): Promise<Record<string, T>>;
  write(key: string, value: T): Promise<void>;
  remove(keys: string[]): Promise<void>;
  clear(): Promise<void>;
  folder<Value>(name: string): Storage<Value>;
}

function parse<T>(text: string | null) {
  try {
    return JSON.parse(text ?? 'null') as { format: number; value: T } | null;
  } catch {
    // A damaged value counts as missing, or it would shut the learner out of all the others.
    return null;
  }
}

/** One value, or none. */
function decode<T>(text: string | null): T[] {
  const stored = parse<T>(text);
  if (!stored) return [];
  if (stored.format !== STORAGE_FORMAT) {
    throw new Error(`Stored data has format ${stored.format}; this app reads ${STORAGE_FORMAT}.`);
  }
  return [stored.value];
}

/** The same device, until `stopWriting` makes it ignore new values. */
export function withWriteSwitch(device: Device): Device & { stopWriting(): void } {
  let writable = true;
  return {
    getAllKeys: () => device.getAllKeys(),
    multiGet: (keys) => device.multiGet(keys),
    multiRemove: (keys) => device.multiRemove(keys),
    setItem: (key, value) => (writable ? device.setItem(key, value) : Promise.resolve()),
    stopWriting() {
      writable = false;
    },
  };
}

export function openStorage<T = unknown>(device: Device, path: string): Storage<T> {
  const prefix = `${path}/`;
  const inFolder = (key: string) => prefix + key;

  const storage: Storage<T> = {
    keys: async () =>
      (await device.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    read: async <Value>(key: string) => (await storage.readAll([key]))[key] as Value | undefined,
    async readAll(keys) {
      const wanted = keys ?? (await storage.keys());
      const pairs = wanted.length > 0 ? await device.multiGet(wanted.map(inFolder)) : [];
      return Object.fromEntries(
        pairs.flatMap(([key, text]) =>
          decode<T>(text).map((value) => [key.slice(prefix.length), value]),
        ),
      );
    },
    write: (key, value) =>
      device.setItem(inFolder(key), JSON.stringify({ format: STORAGE_FORMAT, value })),
    async remove(keys) {
      if (keys.length > 0) await device.multiRemove(keys.map(inFolder));
    },
    clear: async () => storage.remove(await storage.keys()),
    folder: (name) => openStorage(device, inFolder(name)),
  };
  return storage;
}
