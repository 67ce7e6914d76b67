import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildScheduledLesson } from '@test/fixtures/agenda';
import { buildJob } from '@test/fixtures/bookings';
import { listRequests, mockApi, replyNever } from '@test/mockApi';
import { renderDashboard } from '@test/renderDashboard';
import { getLastNavigation } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

const ADVANCE_PATH = '/bookings/booking-1/advance';
const ARRIVED = { status: 'arrived', nextStatus: 'teaching' };
const TEACHING_FIELDS = { status: 'teaching', nextStatus: 'completed' };

function renderJobs(...overridesList) {
  mockApi.onPost(ADVANCE_PATH).reply(replyNever);
  const jobs = overridesList.map((overrides, index) =>
    buildScheduledLesson({ id: `booking-${index + 1}`, ...overrides }),
  );
  return renderDashboard({ jobs });
}

function listTargetStatuses() {
  return listRequests('post', ADVANCE_PATH).map(({ body }) => body.targetStatus);
}

describe('the next lesson', () => {
  it('says how soon it starts', async () => {
    await renderJobs({ startAt: '2027-02-26T09:30+07:00' });

    expect(screen.getByText(/^Next, in (29|30) min/)).toBeOnTheScreen();
  });

  it.each([
    [true, 'Photos and video allowed'],
    [false, 'No photos or video'],
  ])('shows mediaAllowed=%s as "%s"', async (mediaAllowed, expectedText) => {
    await renderJobs({ mediaAllowed });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the cash to collect, not the total', async () => {
    await renderJobs({ paymentMethod: 'cash', dueSatang: 40_000 });

    expect(screen.getByText(/Collect ฿400 in cash/)).toBeOnTheScreen();
  });

  it('shows what the student was last asked to practise', async () => {
    const lastNote = { coveredText: 'Scales', practiceText: 'Bars 1–8' };
    mockApi.onGet('/bookings/booking-1/brief').reply(200, { lastNote });

    await renderJobs({});

    expect(await screen.findByText('Bars 1–8')).toBeOnTheScreen();
  });

  it('opens the address in the maps app', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    mockApi.onGet('/bookings/booking-1').reply(200, buildJob());
    await renderJobs({});

    await pressButton('Open the address in Maps');

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('13.7563,100.5018'));
  });

  it('opens the chat with the learner', async () => {
    mockApi.onPost('/conversations', { userId: 'learner-1' }).reply(200, { id: 'conversation-1' });
    await renderJobs({});

    await pressButton('Message Hana');

    expect(getLastNavigation().params).toEqual({ conversationId: 'conversation-1' });
  });
});

describe('the step button', () => {
  it('starts a lesson near its time without a question', async () => {
    await renderJobs({ ...ARRIVED, startAt: '2027-02-26T09:30+07:00' });

    await pressButton('Start the lesson');

    expect(listTargetStatuses()).toEqual(['teaching']);
  });

  it('names the start before it starts a lesson hours early', async () => {
    await renderJobs({ ...ARRIVED, startAt: '2027-02-26T13:00+07:00' });

    await pressButton('Start the lesson');

    expect(screen.getByText('This lesson is at 13:00. Start it now?')).toBeOnTheScreen();
    expect(listTargetStatuses()).toEqual([]);
  });

  it('starts a lesson hours early once that is confirmed', async () => {
    await renderJobs({ ...ARRIVED, startAt: '2027-02-26T13:00+07:00' });
    await pressButton('Start the lesson');

    await pressButton('Yes, start now');

    expect(listTargetStatuses()).toEqual(['teaching']);
  });

  it('names the start before it finishes a lesson hours early', async () => {
    await renderJobs({ ...TEACHING_FIELDS, startAt: '2027-02-26T13:00+07:00' });

    await pressButton('Finish the lesson');

    expect(screen.getByText('This lesson is at 13:00. Has it already ended?')).toBeOnTheScreen();
  });

  it('states the earning before it finishes a lesson', async () => {
    await renderJobs(TEACHING_FIELDS);

    await pressButton('Finish the lesson');

    expect(screen.getByText('฿540 will be added to your wallet.')).toBeOnTheScreen();
    expect(listTargetStatuses()).toEqual([]);
  });

  it('offers to write a note after a lesson is finished', async () => {
    await renderJobs(TEACHING_FIELDS);
    const finishedJob = buildJob({ status: 'completed', allowedActions: ['write_note'] });
    mockApi.onPost(ADVANCE_PATH).reply(200, finishedJob);
    await pressButton('Finish the lesson');
    await pressButton('Yes, finish');

    await userEvent.press(await screen.findByText('Write a note'));

    expect(getLastNavigation().name).toBe('LessonNoteEditor');
  });
});

describe('the other lessons', () => {
  it('shows a later lesson as a row with its media permission', async () => {
    await renderJobs({}, { startAt: '2027-02-26T15:00+07:00' });

    expect(screen.getAllByRole('button', { name: 'I am on my way' })).toHaveLength(1);
    expect(screen.getByRole('button', { name: /15:00/ })).toHaveTextContent(/No photos$/);
  });

  it('opens a later lesson', async () => {
    await renderJobs({}, { startAt: '2027-02-26T15:00+07:00' });

    await pressButton(/15:00/);

    expect(getLastNavigation().params).toEqual({ bookingId: 'booking-2' });
  });

  it('shows the next lesson on a day without one', async () => {
    const nextLesson = buildScheduledLesson({ startAt: '2027-02-27T10:00+07:00' });

    await renderDashboard({ nextLesson });

    expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
    expect(screen.getByText('Piano for Hana')).toBeOnTheScreen();
  });

  it('lists an overdue lesson apart, with its date and no step', async () => {
    await renderJobs({ startAt: '2027-02-24T15:00+07:00' });

    expect(screen.getByText('Not marked as finished')).toBeOnTheScreen();
    expect(screen.getByText('Wednesday 24 February')).toBeOnTheScreen();
    expect(screen.queryByText('I am on my way')).not.toBeOnTheScreen();
  });

  it('keeps the step of a lesson that has just run past its end', async () => {
    await renderJobs({ ...TEACHING_FIELDS, startAt: '2027-02-26T07:45+07:00' }, {});

    expect(screen.getByRole('button', { name: 'Finish the lesson' })).toBeOnTheScreen();
  });

  it.each([
    [{ distanceKm: 6, isTight: false }, '6 km from your 10:00 lesson'],
    [{ distanceKm: 0, isTight: false }, 'Under 1 km from your 10:00 lesson'],
    [{ distanceKm: 24, isTight: true }, '24 km from your 10:00 lesson · only 30 min to travel'],
  ])('describes the leg %j as "%s"', async (leg, expectedText) => {
    const fromPrevious = { neighbourStartAt: '2027-02-26T10:00+07:00', gapMin: 30, ...leg };

    await renderJobs({}, { startAt: '2027-02-26T11:30+07:00', travel: { fromPrevious } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
