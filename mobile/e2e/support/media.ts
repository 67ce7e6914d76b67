import path from 'node:path';

import { pressButton } from './pageActions';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../../server/dev/assets');

export const PHOTO_FILE = path.join(ASSET_DIRECTORY, 'portfolio/drums-stage.jpg');
export const VIDEO_FILE = path.join(ASSET_DIRECTORY, 'portfolio/drums.mp4');
export const TRANSPARENT_FILE = path.resolve(__dirname, '../../assets/splash-icon.png');
export const ID_FILE = path.join(ASSET_DIRECTORY, 'documents/krit-id.jpg');
export const CERTIFICATE_FILE = path.join(ASSET_DIRECTORY, 'documents/krit-certificate.jpg');

/** Presses the button that opens the file chooser, and answers it with `file`. */
export async function chooseFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}

/** Records Chromium's fake camera from an open source sheet, until the timer has started. */
export async function startRecording(page) {
  await pressButton(page, 'Record video');
  await pressButton(page, 'Start recording');
  await page
    .getByRole('timer')
    .filter({ hasNotText: /^0?0:0[01]/ })
    .waitFor();
}
