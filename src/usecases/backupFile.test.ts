import {
  createBackupContent,
  createSeededDevice,
  PASSPHRASE,
  readDeviceFiles,
} from '../../test/fixtures/privateJournal';
import { createTestDevice, setFileToPick } from '../../test/testDevice';
import { findProgress } from '../database/progress';

import { readBackupFile } from './backupFile';

async function readStepNumber(content: Buffer, passphrase: string, device = createTestDevice()) {
  setFileToPick(device, content);
  let stepNumber;
  await readBackupFile(
    device,
    { file: await device.files.pickFile(), passphrase },
    async (backup) => {
      stepNumber = (await backup.read(findProgress)).currentNumber;
    },
  );
  return stepNumber;
}

test.each([`it's "quoted"; --`, '静かな石 🏔️ حجر', ' spaces around '])(
  'the passphrase %p opens its backup',
  async (passphrase) => {
    const content = await createBackupContent(await createSeededDevice(), { passphrase });

    await expect(readStepNumber(content, passphrase)).resolves.toBe(42);
  },
);

test('composed and decomposed accents are the same passphrase', async () => {
  const content = await createBackupContent(await createSeededDevice(), {
    passphrase: 'caf\u00e9',
  });

  await expect(readStepNumber(content, 'cafe\u0301')).resolves.toBe(42);
});

test('an empty passphrase, which would write plaintext, is refused', async () => {
  await expect(createBackupContent(createTestDevice(), { passphrase: '' })).rejects.toThrow(
    'passphrase must not be empty',
  );
});

test('reading leaves no temporary file', async () => {
  const device = createTestDevice();
  await readStepNumber(await createBackupContent(await createSeededDevice()), PASSPHRASE, device);

  expect(readDeviceFiles(device)).toEqual({});
});

test('a file of several gigabytes is refused without being copied', async () => {
  const file = { byteCount: 4 * 1024 ** 3, copyTo: jest.fn() };

  await expect(
    readBackupFile(createTestDevice(), { file, passphrase: PASSPHRASE }, jest.fn()),
  ).rejects.toMatchObject({ code: 'notBackup' });
  expect(file.copyTo).not.toHaveBeenCalled();
});
