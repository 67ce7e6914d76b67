import { act, screen } from '@testing-library/react-native';

import { setOffline } from '@/store/connectivity';
import { pickDate } from '@test/fakeDateTimePicker';
import { buildBooking } from '@test/fixtures/bookings';
import { buildQuote, buildSlotCalendar } from '@test/fixtures/request';
import { buildTeacher } from '@test/fixtures/teachers';
import { listIdempotencyKeys, mockApi, replyWithError } from '@test/mockApi';
import { advanceTime, disconnectNetwork, getLastNavigation } from '@test/renderScreen';
import { mockRequestApi, renderRequestForm, sendRequest } from '@test/requestForm';
import { pressButton, pressControl, setSwitch } from '@test/userActions';

beforeEach(mockRequestApi);

describe('states', () => {
  it('reloads a quote that failed', async () => {
    mockApi.onPost('/bookings/quote').reply(replyWithError(500, 'internal_error'));
    await renderRequestForm();
    await screen.findByText('No price yet');
    mockApi.onPost('/bookings/quote').reply(200, buildQuote());

    await pressButton('Load the price');

    expect(screen.getByText('฿600 to pay')).toBeOnTheScreen();
  });

  it('disables the submit button while offline', async () => {
    await renderRequestForm();

    disconnectNetwork();

    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });
});

describe('fields', () => {
  it('sends every chosen value', async () => {
    await renderRequestForm();
    await pressControl('radio', '10:30');
    await pressButton('Increase: Duration');
    await pressButton('Increase: Learners');
    await pressButton(/Language/);
    await pressControl('radio', 'Thai');
    setSwitch('Allow photos and video', true);
    await pressControl('radio', /Cash/);

    expect(await sendRequest()).toEqual({
      teacherId: 'teacher-1',
      subjectId: 'subject-1',
      startAt: '2027-03-01T03:30:00Z',
      durationMin: 90,
      learnerCount: 2,
      language: 'th',
      mediaAllowed: true,
      address: 'Tower B, floor 12',
      addressLabel: 'Home',
      lat: 13.75,
      lng: 100.53,
      paymentMethod: 'cash',
      applyWalletCredit: false,
      weekCount: 1,
      skippedStartTimes: [],
      learnerProfileIds: [],
      message: '',
      expectedTotalSatang: 60_000,
      expectedDueSatang: 60_000,
    });
  });

  it('preselects the subject that was searched for', async () => {
    const guitar = { id: 'subject-2', subject: 'guitar', pricePerHourSatang: 50_000 };
    const subjects = [...buildTeacher().subjects, guitar];
    mockApi.onGet('/teachers/teacher-1').reply(200, buildTeacher({ subjects }));

    await renderRequestForm({ subject: 'guitar' });

    expect(screen.getByRole('radio', { name: 'Guitar ฿500' })).toBeChecked();
  });

  it('lists only the payment methods on offer', async () => {
    mockApi.onGet('/teachers/teacher-1').reply(200, buildTeacher({ paymentMethods: ['cash'] }));

    await renderRequestForm();

    expect(screen.getByRole('radio', { name: /Cash/ })).toBeChecked();
    expect(screen.queryByText('PromptPay')).not.toBeOnTheScreen();
  });

  it('says that cancelling a cash lesson costs nothing', async () => {
    await renderRequestForm();

    await pressControl('radio', /Cash/);

    expect(screen.getByText(/so cancelling costs nothing/)).toBeOnTheScreen();
  });

  it('hides the wallet switch without a spendable balance', async () => {
    await renderRequestForm();

    expect(screen.queryByText('Use wallet')).not.toBeOnTheScreen();
  });

  it('shows the quote with wallet credit applied', async () => {
    mockApi.onPost('/bookings/quote').reply(200, buildQuote({ walletSpendableSatang: 10_000 }));
    await renderRequestForm();
    const credit = {
      walletSpendableSatang: 10_000,
      walletAppliedSatang: 10_000,
      dueSatang: 50_000,
    };
    mockApi.onPost('/bookings/quote').reply(200, buildQuote(credit));

    setSwitch('Use wallet', true);

    expect(await screen.findByText('฿500 to pay')).toBeOnTheScreen();
    expect(screen.getByText('฿600 − ฿100 wallet')).toBeOnTheScreen();
  });
});

describe('a chosen time that stops being offered', () => {
  beforeEach(async () => {
    await renderRequestForm();
    await pressControl('radio', '10:30');
    mockApi
      .onGet('/teachers/teacher-1/slots')
      .reply(200, buildSlotCalendar({ '2027-03-01': ['10:00'] }));
  });

  it('is reported as too short after a longer duration', async () => {
    await pressButton('Increase: Duration');

    expect(await screen.findByText(/^A 1.5 h lesson does not fit at 10:30/)).toBeOnTheScreen();
  });

  it('is reported as taken after a refresh of the calendar', async () => {
    mockApi.onPost('/bookings/quote').reply(200, buildQuote({ startObstacle: 'slot_taken' }));

    await advanceTime(60_000);

    expect(await screen.findByText('This time was just taken')).toBeOnTheScreen();
  });
});

describe('submission', () => {
  beforeEach(async () => {
    await renderRequestForm();
    await pressControl('radio', '10:00');
  });

  it('opens the new booking', async () => {
    await sendRequest();

    expect(getLastNavigation()).toEqual({
      name: 'BookingDetail',
      params: { bookingId: 'booking-2' },
    });
  });

  it('names a missing time and sends nothing', async () => {
    await pressButton('Choose a date');
    pickDate('2027-03-08');

    expect(await sendRequest()).toBeUndefined();
    expect(screen.getByText('Choose a time for the lesson')).toBeOnTheScreen();
  });

  it('reports a taken slot and refreshes the grid', async () => {
    mockApi.onPost('/bookings').reply(replyWithError(409, 'slot_taken'));
    mockApi
      .onGet('/teachers/teacher-1/slots')
      .reply(200, buildSlotCalendar({ '2027-03-01': ['11:30'] }));

    await sendRequest();

    expect(screen.getByText('This time was just taken')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: '10:00' })).not.toBeOnTheScreen();
  });

  it('shows the new total after a price change', async () => {
    mockApi.onPost('/bookings').reply(replyWithError(409, 'price_changed'));
    mockApi.onPost('/bookings/quote').reply(200, buildQuote({ totalSatang: 70_000 }));

    await sendRequest();

    expect(screen.getByText(/^The total is now ฿700/)).toBeOnTheScreen();
  });

  it('reuses the idempotency key after a lost response', async () => {
    mockApi.onPost('/bookings').networkError();
    await sendRequest();
    await act(async () => setOffline(false));

    await sendRequest();

    const [firstKey, secondKey] = listIdempotencyKeys('/bookings');
    expect(firstKey).toHaveLength(36);
    expect(secondKey).toBe(firstKey);
  });

  it('keeps the idempotency key for a changed request, as the first may have arrived', async () => {
    mockApi.onPost('/bookings').reply(replyWithError(500, 'internal_error'));
    await sendRequest();
    await pressControl('radio', '10:30');

    await sendRequest();

    expect(new Set(listIdempotencyKeys('/bookings')).size).toBe(1);
  });
});

describe('book again', () => {
  it('copies the terms and preselects the next free week', async () => {
    const terms = { durationMin: 90, learnerCount: 3, language: 'th', address: 'Soi 5' };
    const pastBooking = buildBooking({ ...terms, startAt: '2027-02-22T06:00:00Z' });
    mockApi.onGet('/bookings/booking-1').reply(200, pastBooking);

    await renderRequestForm({ sourceBookingId: 'booking-1' });

    expect(await sendRequest()).toMatchObject({ ...terms, startAt: '2027-03-08T06:00:00Z' });
  });

  it.each([
    ['cancelled', '2027-03-08T03:00:00Z'],
    ['expired', '2027-03-01T03:00:00Z'],
  ])('preselects for a %s lesson on 1 March %s', async (status, expectedStartAt) => {
    const calendar = buildSlotCalendar({ '2027-03-01': ['10:00'], '2027-03-08': ['10:00'] });
    mockApi.onGet('/teachers/teacher-1/slots').reply(200, calendar);
    mockApi.onGet('/bookings/booking-1').reply(200, buildBooking({ status }));

    await renderRequestForm({ sourceBookingId: 'booking-1' });

    expect(await sendRequest()).toMatchObject({ startAt: expectedStartAt });
  });

  it('preselects nothing when that weekday and time is never free', async () => {
    mockApi
      .onGet('/bookings/booking-1')
      .reply(200, buildBooking({ startAt: '2027-02-23T03:00:00Z' }));

    await renderRequestForm({ sourceBookingId: 'booking-1' });

    expect(screen.getByText('No time chosen yet')).toBeOnTheScreen();
  });
});
