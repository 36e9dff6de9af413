import { describe, expect, it } from 'vitest';
import { STORAGE_FORMAT } from '@/domain/state';
import { Disk } from '@/stores/testing/disk';
import { openStorage } from './storage';

function onDisk() {
  const disk = new Disk();
  const { device } = disk.connect(new AbortController());
  return { disk, device, storage: openStorage(device, 'lan') };
}

describe('a storage folder', () => {
  it('gives back what was written, empty values too, and leaves out what is missing', async () => {
    const { storage } = onDisk();
    const values = { zero: 0, nothing: null, blank: '', list: [], words: { vi: 'hợp đồng' } };
    for (const [key, value] of Object.entries(values)) await storage.write(key, value);
    expect(await storage.readAll()).toEqual(values);
    expect(await storage.readAll(['zero', 'missing'])).toStrictEqual({ zero: 0 });
  });

  it('cannot reach one whose name begins alike', async () => {
    const { disk, device, storage } = onDisk();
    await openStorage(device, 'lanh').write('key', 1);
    await storage.folder('inner').write('key', 2);
    expect(await storage.readAll()).toEqual({ 'inner/key': 2 });
    await storage.clear();
    expect(disk.keys()).toEqual(['lanh/key']);
  });

  it("names each value's format, and refuses to misread a later one", async () => {
    const { disk, storage } = onDisk();
    await storage.write('key', 7);
    expect(JSON.parse(disk.values.get('lan/key'))).toEqual({ format: STORAGE_FORMAT, value: 7 });
    disk.values.set('lan/key', JSON.stringify({ format: STORAGE_FORMAT + 1, value: 7 }));
    await expect(storage.read('key')).rejects.toThrow(`has format ${STORAGE_FORMAT + 1}`);
  });

  it.each(['', '{"format":1,"val', '\0\0\0'])('takes the damaged %j for missing', async (text) => {
    const { disk, storage } = onDisk();
    await storage.write('whole', 1);
    disk.values.set('lan/damaged', text);
    expect(await storage.readAll()).toStrictEqual({ whole: 1 });
  });
});
