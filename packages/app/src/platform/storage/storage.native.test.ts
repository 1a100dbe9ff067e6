import { disk } from '#test/phone/system';
import { bulkStorage, storage } from '.';

test('keeps text, lists keys by prefix, and keeps the two stores apart', async () => {
  await bulkStorage.setMany([
    ['books:a', 'गेहूँ'],
    ['books:b', '2'],
    ['queries:a', '3'],
  ]);
  await bulkStorage.remove('books:b');
  storage.set('books:c', '4');

  expect(await bulkStorage.get('books:a')).toBe('गेहूँ');
  expect(await bulkStorage.keys('books:')).toEqual(['books:a']);
  expect(storage.get('books:a')).toBeNull();
});

test('on a full phone a write is an error, so that no entry is lost in silence', async () => {
  await bulkStorage.set('books:old', '1');
  const full = jest.replaceProperty(disk, 'isFull', true);
  await expect(bulkStorage.set('books:new', '2')).rejects.toThrow('refused');
  await expect(bulkStorage.setMany([['books:old', '2']])).rejects.toThrow('refused');
  full.restore();
  expect(await bulkStorage.get('books:old')).toBe('1');
});

test('a lock runs its tasks in turn, also after one has failed', async () => {
  const steps: string[] = [];
  const task = (name: string) => async () => {
    steps.push(`${name} starts`);
    await new Promise(setImmediate);
    steps.push(`${name} ends`);
    throw new Error(name);
  };
  await Promise.allSettled([bulkStorage.withLock('queue', task('a')), bulkStorage.withLock('queue', task('b'))]);
  expect(steps).toEqual(['a starts', 'a ends', 'b starts', 'b ends']);
});
