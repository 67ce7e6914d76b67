import { chooseFile, startRecording } from '../support/media';
import { findText, openScreen, pressButton } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

async function pressInPortfolio(page, buttonName) {
  await openScreen(page, 'PortfolioEditor');
  await page.getByRole('button', { name: buttonName }).first().click();
}

export const screenCases: ScreenCase[] = [
  {
    name: 'portfolio',
    account: 'teacher',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openScreen(page, 'PortfolioEditor'),
  },
  {
    name: 'portfolio-empty',
    account: 'newTeacher',
    open: (page) => openScreen(page, 'PortfolioEditor'),
  },
  {
    name: 'caption-sheet',
    account: 'teacher',
    open: (page) => pressInPortfolio(page, /^Edit or delete/),
  },
  {
    name: 'source-sheet-error',
    account: 'teacher',
    async open(page) {
      const corruptFile = { name: 'recital.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('x') };
      await pressInPortfolio(page, 'Add photos or videos');
      await chooseFile(page, 'Choose from library', corruptFile);
      await findText(page, 'could not be opened').waitFor();
    },
  },
  {
    name: 'recorder',
    account: 'teacher',
    hasVariants: true,
    async open(page) {
      await pressInPortfolio(page, 'Add photos or videos');
      await pressButton(page, 'Record video');
      await page.getByRole('button', { name: 'Start recording', disabled: false }).waitFor();
    },
  },
  {
    name: 'recorder-recording',
    account: 'teacher',
    async open(page) {
      await pressInPortfolio(page, 'Add photos or videos');
      await startRecording(page);
    },
  },
  {
    name: 'recorder-playback',
    account: 'teacher',
    async open(page) {
      await pressInPortfolio(page, 'Add photos or videos');
      await startRecording(page);
      await pressButton(page, 'Stop recording');
      await findText(page, 'Use video').waitFor();
    },
  },
  {
    name: 'viewer-photo',
    account: 'teacher',
    hasVariants: true,
    open: (page) => pressInPortfolio(page, /^Photo/),
  },
  { name: 'viewer-video', account: 'teacher', open: (page) => pressInPortfolio(page, /^Video/) },
];
