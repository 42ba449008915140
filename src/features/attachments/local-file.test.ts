import { createTestMediaServices } from '../../../test-support/media-services';
import { MEGABYTE } from './file-types';
import { storeLocalFile } from './local-file';

function storeFile(fileName: string, bytes: number) {
  const files = jest.mocked(createTestMediaServices().files);
  files.storeFile.mockResolvedValue(bytes);
  return { files, result: storeLocalFile(files, 'user-1', { uri: 'file:///picked', fileName }) };
}

test('the extension decides between image and file, in any letter case', async () => {
  expect((await storeFile('Plan.PNG', 1).result).kind).toBe('image');
  expect((await storeFile('Plan.v2.pdf', 25 * MEGABYTE).result).kind).toBe('file');
});

test.each(['setup.exe', 'README', 'a.constructor'])(
  '%s is refused before it is stored',
  async (fileName) => {
    const { files, result } = storeFile(fileName, 1);
    await expect(result).rejects.toThrow(`“${fileName}” can’t be attached`);
    expect(files.storeFile).not.toHaveBeenCalled();
  },
);

test.each([
  [25 * MEGABYTE + 1, 'at most 25 MB'],
  [0, 'is empty'],
])('a file of %d bytes is refused with the reason, and not kept', async (bytes, reason) => {
  const { files, result } = storeFile('Plan.pdf', bytes);
  await expect(result).rejects.toThrow(reason);
  expect(files.deleteStoredFile).toHaveBeenCalled();
});
