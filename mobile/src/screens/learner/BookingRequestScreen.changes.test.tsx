import { screen } from '@testing-library/react-native';

import { emitDataChange, openSocket } from '@test/FakeWebSocket';
import { buildBooking } from '@test/fixtures/bookings';
import { buildQuote } from '@test/fixtures/request';
import { buildTeacher } from '@test/fixtures/teachers';
import { mockApi, replyWithError } from '@test/mockApi';
import { getLastNavigation, renderScreen } from '@test/renderScreen';
import { mockRequestApi, renderRequestForm, sendRequest } from '@test/requestForm';
import { pressButton, pressControl } from '@test/userActions';

import { BookingRequestScreen } from './BookingRequestScreen';

beforeEach(mockRequestApi);

describe('an offer that changes while the form is open', () => {
  const guitar = { id: 'subject-2', subject: 'guitar', pricePerHourSatang: 60_000 };

  it.each([
    [{ paymentMethods: ['qr'] }, /way to pay is not available/, { paymentMethod: 'cash' }],
    [{ subjects: [guitar] }, /no longer offers this subject/, { subjectId: 'subject-1' }],
    [{ languages: ['th'] }, /no longer teaches in this language/, { language: 'en' }],
  ])('is pointed out and replaces no choice: %j', async (offer, expectedError, expectedChoice) => {
    await renderRequestForm();
    await openSocket();
    await pressControl('radio', '10:00');
    await pressControl('radio', /Cash/);
    mockApi.onGet('/teachers/teacher-1').reply(200, buildTeacher(offer));

    await emitDataChange('teachers');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(await sendRequest()).toMatchObject(expectedChoice);
  });
});

describe('the quote', () => {
  beforeEach(() => renderRequestForm());

  async function chooseTimeWithQuote(overrides) {
    mockApi.onPost('/bookings/quote').reply(200, buildQuote(overrides));
    await pressControl('radio', '10:00');
  }

  it('says what is left to pay after credit was spent elsewhere', async () => {
    await chooseTimeWithQuote({ walletAppliedSatang: 60_000, dueSatang: 0 });
    mockApi.onPost('/bookings').reply(replyWithError(409, 'price_changed'));
    mockApi.onPost('/bookings/quote').reply(200, buildQuote({ dueSatang: 50_000 }));

    await sendRequest();

    expect(screen.getByText(/balance has changed, which leaves ฿500 to pay/)).toBeOnTheScreen();
  });

  it('says that the chosen start has passed', async () => {
    await chooseTimeWithQuote({ startObstacle: 'slot_passed' });

    expect(screen.getByText('This time has already passed')).toBeOnTheScreen();
  });

  it('links to an identical request', async () => {
    await chooseTimeWithQuote({ duplicateBookingId: 'booking-7' });

    await pressButton('View request');

    expect(getLastNavigation()).toEqual({
      name: 'BookingDetail',
      params: { bookingId: 'booking-7' },
    });
  });

  it("warns of the learner's other lesson, and allows the request", async () => {
    await chooseTimeWithQuote({ overlaps: [buildBooking({ subject: 'guitar' })] });

    expect(
      screen.getByText('You also have Guitar with Ploy on Mon 1 Mar, 10:00.'),
    ).toBeOnTheScreen();
    expect(await sendRequest()).toBeDefined();
  });
});

it('shows a blocked learner the cause instead of the form', async () => {
  mockApi.onPost('/bookings/quote').reply(replyWithError(403, 'user_blocked'));

  await renderScreen(BookingRequestScreen, { params: { teacherId: 'teacher-1' } });

  expect(await screen.findByText('You cannot book Ploy')).toBeOnTheScreen();
  expect(screen.queryByText('Duration')).not.toBeOnTheScreen();
});
