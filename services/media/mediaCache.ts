import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { bundledMedia } from '@/assets/media';
import type { MediaCache } from './mediaStore';

// Looked up at each use, since iOS moves the app's folders when it updates the app.
const folder = () => new Directory(Paths.cache, 'media');

export const mediaCache: MediaCache = {
  async find(path) {
    const bundled = bundledMedia[path];
    if (bundled) return (await Asset.fromModule(bundled).downloadAsync()).localUri ?? undefined;
    const file = new File(folder(), path);
    return file.exists ? file.uri : undefined;
  },

  async save(path, bytes) {
    folder().create({ idempotent: true });
    // Under another name until it is whole, so a kill leaves no half file to be found.
    const file = new File(folder(), `${path}.part`);
    file.create({ overwrite: true });
    file.write(bytes);
    file.rename(path);
    return new File(folder(), path).uri;
  },

  async remove(path) {
    const file = new File(folder(), path);
    if (file.exists) file.delete();
  },
};
