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

function decode<T>(text: string): T {
  const { format, value } = JSON.parse(text) as { format: number; value: T };
  if (format !== STORAGE_FORMAT) {
    throw new Error(`Stored data has format ${format}; this app reads ${STORAGE_FORMAT}.`);
  }
  return value;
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
        pairs.flatMap(([key, text]) => (text ? [[key.slice(prefix.length), decode<T>(text)]] : [])),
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
