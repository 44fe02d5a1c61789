import { buildPickedFile } from './backup';
import { advanceTime, fillField, openTab, pressButton } from './interactions';

/** A task yields through a timer after each step. */
const TASK_DURATION_MS = 50;

export async function openBackupScreen() {
  await openTab('Settings');
  await pressButton(/^Back up and restore,/);
}

export async function pressBackUp() {
  await pressButton('Back up now');
  await advanceTime(TASK_DURATION_MS);
}

export async function chooseFile(services, content: string | Buffer) {
  services.filePicker.pickFile.mockResolvedValueOnce(buildPickedFile(services, content));
  await pressButton('Choose a file');
  await advanceTime(TASK_DURATION_MS);
}

export async function openDeleteAllDialog() {
  await openTab('Settings');
  await pressButton('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');
}
