import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { pickDate } from '@test/fakeDateTimePicker';
import { buildSlotCalendar } from '@test/fixtures/request';
import { LEARNER } from '@test/fixtures/users';
import { listRequests, mockApi, replyNever, replyWithError } from '@test/mockApi';
import { advanceTime, disconnectNetwork, renderScreen } from '@test/renderScreen';
import { pressButton, pressControl } from '@test/userActions';

import { SlotPicker } from './SlotPicker';

const SLOTS_PATH = '/teachers/teacher-1/slots';

async function renderPicker({
  language = 'en',
  currentStartAt,
  initialDurationMin = 60,
  onUnavailable = jest.fn(),
} = {}) {
  const onChange = jest.fn();

  function PickerScreen() {
    const [value, setValue] = useState(null);
    const [durationMin, setDurationMin] = useState(initialDurationMin);
    onChange.mockImplementation(setValue);
    return (
      <>
        <SlotPicker
          teacherId="teacher-1"
          durationMin={durationMin}
          currentStartAt={currentStartAt}
          value={value}
          onChange={onChange}
          onUnavailable={onUnavailable}
        />
        <Button label="Shorter" onPress={() => setDurationMin(durationMin - 30)} />
      </>
    );
  }

  await renderScreen(PickerScreen, { user: { ...LEARNER, language } });
  return onChange;
}

async function chooseDate(date, buttonName = 'Choose a date') {
  await pressButton(buttonName);
  pickDate(date);
}

beforeEach(() => {
  mockApi.onGet(SLOTS_PATH).reply(200, buildSlotCalendar());
});

it('requests 120 Bangkok days', async () => {
  await renderPicker();

  const [{ query }] = listRequests('get', SLOTS_PATH);
  expect(query).toEqual({ fromDate: '2027-02-26', toDate: '2027-06-25', durationMin: '60' });
});

it('shows a skeleton while loading', async () => {
  mockApi.onGet(SLOTS_PATH).reply(replyNever);

  await renderPicker();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('says that free times need a connection', async () => {
  mockApi.onGet(SLOTS_PATH).reply(replyNever);
  await renderPicker();

  disconnectNetwork();

  expect(screen.getByText(/back online/)).toBeOnTheScreen();
});

it('loads on Retry after a server error', async () => {
  mockApi.onGet(SLOTS_PATH).reply(replyWithError(500, 'internal_error'));
  await renderPicker();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi.onGet(SLOTS_PATH).reply(200, buildSlotCalendar());

  await userEvent.press(retryButton);

  expect(await screen.findByRole('radio', { name: '10:00' })).toBeOnTheScreen();
});

it('explains a calendar without free time', async () => {
  mockApi.onGet(SLOTS_PATH).reply(200, buildSlotCalendar({}));

  await renderPicker();

  expect(await screen.findByText(/1 h lesson in the next four months/)).toBeOnTheScreen();
});

it('preselects the first free day', async () => {
  await renderPicker();

  expect(await screen.findByRole('radio', { name: 'Monday 1 March' })).toBeChecked();
});

it('offers the other starts on the day of a lesson being moved', async () => {
  await renderPicker({ currentStartAt: '2027-03-08T03:00:00Z' });

  expect(await screen.findByRole('radio', { name: '13:00' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: '10:00' })).not.toBeOnTheScreen();
});

it('disables a full day', async () => {
  await renderPicker();

  expect(await screen.findByRole('radio', { name: 'Tuesday 2 March' })).toBeDisabled();
});

it('leads from a full day in the calendar to the next free one', async () => {
  await renderPicker();
  await chooseDate('2027-03-03');

  await pressButton('See Mon 8 Mar');

  expect(screen.getByRole('radio', { name: '13:00' })).toBeOnTheScreen();
});

it('reports a start that stops being free', async () => {
  const onUnavailable = jest.fn();
  await renderPicker({ onUnavailable });
  await pressControl('radio', '10:00');
  mockApi.onGet(SLOTS_PATH).reply(200, buildSlotCalendar({ '2027-03-01': ['11:30'] }));

  await advanceTime(60_000);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('shows the Buddhist year in Thai and reports the Gregorian one', async () => {
  const onChange = await renderPicker({ language: 'th' });

  await chooseDate('2027-03-01', 'เลือกวันที่');
  await pressControl('radio', '10:00');

  expect(screen.getByText('มีนาคม 2570')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'วันจันทร์ที่ 1 มีนาคม' })).toBeChecked();
  expect(onChange).toHaveBeenLastCalledWith('2027-03-01T03:00:00Z');
});

it.each([
  { zone: 'Los Angeles', offsetMin: 480, expectedCount: 1 },
  { zone: 'Bangkok', offsetMin: -420, expectedCount: 0 },
])('shows $expectedCount time zone notes in $zone', async ({ offsetMin, expectedCount }) => {
  const offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMin);

  await renderPicker();
  await screen.findByText('Free times');
  offsetSpy.mockRestore();

  expect(screen.queryAllByText('Bangkok time')).toHaveLength(expectedCount);
});

describe('a day with many starts', () => {
  const NIGHT = ['05:00', '05:30'];
  const MORNING = ['06:00', '09:00', '11:30'];
  const AFTERNOON = ['12:00', '13:00', '14:00', '15:00', '17:30'];
  const EVENING = ['18:00', '20:00', '23:30'];

  async function renderDay(times) {
    mockApi
      .onGet(SLOTS_PATH)
      .reply(200, buildSlotCalendar({ '2027-03-01': times, '2027-03-02': times }));
    await renderPicker();
    await screen.findByText('Free times');
  }

  function listVisibleTimes() {
    return screen.getAllByText(/^\d\d:\d\d$/).map((text) => text.props.children);
  }

  it('shows 12 starts at once', async () => {
    await renderDay([...NIGHT, ...MORNING, ...AFTERNOON, '18:00', '20:00']);

    expect(listVisibleTimes()).toHaveLength(12);
  });

  it('opens 13 starts at the first period after the night', async () => {
    await renderDay([...NIGHT, ...MORNING, ...AFTERNOON, ...EVENING]);

    expect(listVisibleTimes()).toEqual(MORNING);
  });

  it.each([
    ['Night', NIGHT],
    ['Afternoon', AFTERNOON],
    ['Evening', EVENING],
  ])('shows under %s the starts %j', async (tabName, expectedTimes) => {
    await renderDay([...NIGHT, ...MORNING, ...AFTERNOON, ...EVENING]);

    await pressControl('tab', tabName);

    expect(listVisibleTimes()).toEqual(expectedTimes);
  });

  it('keeps the period on another day', async () => {
    await renderDay([...NIGHT, ...MORNING, ...AFTERNOON, ...EVENING]);
    await pressControl('tab', 'Evening');

    await pressControl('radio', 'Tuesday 2 March');

    expect(listVisibleTimes()).toEqual(EVENING);
  });

  it('keeps the chosen start visible when a shorter lesson adds the tabs', async () => {
    const longDay = [...NIGHT, ...MORNING, ...AFTERNOON, ...EVENING];
    mockApi
      .onGet(SLOTS_PATH)
      .reply(200, buildSlotCalendar({ '2027-03-01': longDay, '2027-03-02': MORNING }));
    await renderPicker({ initialDurationMin: 90 });
    await pressControl('tab', 'Evening');
    await pressControl('radio', 'Tuesday 2 March');
    await pressControl('radio', '09:00');
    mockApi.onGet(SLOTS_PATH).reply(200, buildSlotCalendar({ '2027-03-02': longDay }));

    await pressButton('Shorter');

    await screen.findByRole('tab', { name: 'Evening' });
    expect(listVisibleTimes()).toEqual(MORNING);
  });
});
