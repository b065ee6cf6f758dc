import { createPickedFile } from './backupDevice';
import type { TestServices } from './fakes/testServices';
import { advanceTime, pressButton, pressControl, waitUntilIdle } from './interactions';

/** Presses a button that exports, and waits until the share sheet has opened. */
export async function pressExport(buttonName = 'Export JSON') {
  await pressButton(buttonName);
  await advanceTime(1000);
  await waitUntilIdle();
}

export function getSharedText({ files, sharing }: TestServices): string {
  const [uri] = sharing.shareFile.mock.lastCall;
  return String(files.getContent(uri));
}

/** Presses a button that opens the document picker, and picks a file with `content`. */
export async function pickFile(
  services: TestServices,
  content: string,
  buttonName = 'Import JSON'
) {
  services.documents.pickDocument.mockResolvedValueOnce(createPickedFile(services.files, content));
  await pressButton(buttonName);
}

export async function confirmMode(modeLabel: 'Merge' | 'Replace all data') {
  await pressControl('radio', new RegExp(`^${modeLabel}`));
  await pressButton(modeLabel);
}
