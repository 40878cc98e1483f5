import { removeFile } from '../../src/device/storage/privateFolders.web';

beforeEach(() => jest.useFakeTimers());

/** A folder whose one file stays locked for a while. */
function folderLockedFor(milliseconds) {
  const freeAt = Date.now() + milliseconds;
  const names = new Set(['file']);
  async function removeEntry(name) {
    if (Date.now() < freeAt) {
      throw new DOMException('Locked', 'NoModificationAllowedError');
    }
    names.delete(name);
  }
  return { names, removeEntry };
}

test('a file whose stream has only just ended is removed', async () => {
  const folder = folderLockedFor(300);
  await Promise.all([removeFile(folder, 'file'), jest.advanceTimersByTimeAsync(400)]);
  expect(folder.names.size).toBe(0);
});

test('one that stays locked gives its error', async () => {
  const outcome = removeFile(folderLockedFor(60_000), 'file').catch(({ message }) => message);
  await jest.advanceTimersByTimeAsync(5000);
  expect(await outcome).toBe('Locked');
});
