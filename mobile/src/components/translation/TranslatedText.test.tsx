import { screen } from '@testing-library/react-native';

import { useTeacherQuery } from '@/hooks/search/useTeachers';
import { useTranslationEvents } from '@/hooks/ui/useTranslatedTexts';
import { emitSocketEvent, openSocket } from '@test/FakeWebSocket';
import { buildTeacher } from '@test/fixtures/teachers';
import {
  buildTranslation,
  FAILED_TRANSLATION,
  PENDING_TRANSLATION,
} from '@test/fixtures/translations';
import { mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { TranslatedText } from './TranslatedText';

const RETRY_PATH = '/translations/translation-1/retry';

function Greeting({ route }) {
  useTranslationEvents();
  return <TranslatedText text="สวัสดี" translation={route.params.translation} />;
}

function Bio() {
  useTranslationEvents();
  const teacher = useTeacherQuery('teacher-1').data;
  return teacher && <TranslatedText text={teacher.bio} translation={teacher.bioTranslation} />;
}

function mockBio(bioTranslation) {
  mockApi.onGet('/teachers/teacher-1').reply(200, buildTeacher({ bioTranslation }));
}

async function renderGreeting(translation) {
  await renderScreen(Greeting, { params: { translation } });
  await openSocket();
}

it('shows the original while the translation is pending', async () => {
  await renderGreeting(PENDING_TRANSLATION);

  expect(screen.getByText('สวัสดี')).toBeOnTheScreen();
  expect(screen.getByText('Translating')).toBeOnTheScreen();
});

it.each([PENDING_TRANSLATION, FAILED_TRANSLATION])(
  'replaces a $state translation when the result arrives',
  async (translation) => {
    await renderGreeting(translation);

    await emitSocketEvent({ type: 'translation.updated', translation: buildTranslation('Hello') });

    expect(screen.getByText('Hello')).toBeOnTheScreen();
  },
);

it('keeps a fetched result although an earlier attempt failed', async () => {
  await renderGreeting(buildTranslation('Hello'));

  await emitSocketEvent({ type: 'translation.updated', translation: FAILED_TRANSLATION });

  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

it('fetches a result that was sent while there was no socket', async () => {
  mockBio(PENDING_TRANSLATION);
  await renderScreen(Bio);
  await screen.findByText('Translating');
  mockBio(buildTranslation('Hello'));

  await openSocket();

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});

it('translates on Retry', async () => {
  mockApi.onPost(RETRY_PATH).reply(200, buildTranslation('Hello'));
  await renderGreeting(FAILED_TRANSLATION);

  await pressButton('Retry');

  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

it('says so when Retry fails too', async () => {
  mockApi.onPost(RETRY_PATH).reply(200, FAILED_TRANSLATION);
  await renderGreeting(FAILED_TRANSLATION);

  await pressButton('Retry');

  expect(screen.getByText(/We still cannot translate this/)).toBeOnTheScreen();
});

it('offers no Retry when the server has no translator', async () => {
  await renderGreeting({ ...FAILED_TRANSLATION, id: null });

  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});
