import {
  advanceToStep,
  failNextUpload,
  fillAboutStep,
  fillLessonsStep,
  submitApplication,
  uploadDocument,
} from '../support/applications';
import { CERTIFICATE_FILE, ID_FILE, PHOTO_FILE } from '../support/media';
import { findText, holdRequest, openScreen, pressButton } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

async function openStep(page, stepNumber) {
  await openScreen(page, 'TeacherApplication');
  await advanceToStep(page, stepNumber);
}

async function openDecision(page, { server, user }, decision, body) {
  await openStep(page, 1);
  await submitApplication(page);
  const admin = await server.getSeededUser('admin@example.com');
  await server.callApi('POST', `/admin/applications/${user.id}/${decision}`, { user: admin, body });
  await findText(page, 'We are reviewing your application').waitFor({ state: 'hidden' });
}

async function openCamera(page) {
  await openStep(page, 3);
  await pressButton(page, 'Take photo: ID card or passport');
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
}

const applicantCases = [
  {
    name: 'about',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openStep(page, 1),
  },
  {
    name: 'history-sheet',
    async open(page) {
      await openStep(page, 1);
      await fillAboutStep(page);
      await pressButton(page, /Drum teacher/);
    },
  },
  {
    name: 'lessons',
    hasVariants: true,
    async open(page) {
      await openStep(page, 2);
      await fillLessonsStep(page);
    },
  },
  {
    name: 'lessons-invalid',
    async open(page) {
      await openStep(page, 2);
      await pressButton(page, 'Continue');
    },
  },
  {
    name: 'subject-sheet',
    async open(page) {
      await openStep(page, 2);
      await pressButton(page, 'Add a subject');
    },
  },
  { name: 'documents-empty', open: (page) => openStep(page, 3) },
  {
    name: 'documents',
    hasVariants: true,
    async open(page) {
      await openStep(page, 3);
      await uploadDocument(page, 'ID card or passport', ID_FILE);
      await findText(page, 'Uploaded').waitFor();
      await page.route(/\/media\?purpose=/, holdRequest);
      await failNextUpload(page);
      await uploadDocument(page, 'Certificate', CERTIFICATE_FILE);
      await uploadDocument(page, 'Certificate', PHOTO_FILE);
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    },
  },
  { name: 'camera', open: openCamera },
  {
    name: 'camera-photo',
    async open(page) {
      await openCamera(page);
      await pressButton(page, 'Take photo');
      await findText(page, 'Use photo').waitFor();
    },
  },
  { name: 'summary', hasVariants: true, open: (page) => openStep(page, 4) },
  {
    name: 'pending',
    async open(page) {
      await openStep(page, 1);
      await submitApplication(page);
    },
  },
  {
    name: 'unsent-changes',
    async open(page) {
      await openStep(page, 1);
      await submitApplication(page);
      await pressButton(page, 'Edit application');
      await page.getByRole('textbox', { name: 'About you' }).fill('Jazz drummer.');
      await pressButton(page, 'Back');
      await findText(page, 'You have unsent changes').waitFor();
    },
  },
  {
    name: 'rejected',
    hasVariants: true,
    open: (page, context) =>
      openDecision(page, context, 'reject', {
        reason: 'We could not read the name on your ID. Please take the photo again in daylight.',
      }),
  },
  { name: 'approved', open: (page, context) => openDecision(page, context, 'approve') },
];

export const screenCases: ScreenCase[] = applicantCases.map((screenCase) => ({
  ...screenCase,
  account: 'newLearner',
}));
