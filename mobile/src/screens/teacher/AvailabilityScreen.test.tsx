import { screen } from '@testing-library/react-native';

import { pickDate, pickTime } from '@test/fakeDateTimePicker';
import { TEACHER } from '@test/fixtures/users';
import { listRequests, mockApi, replyNever, replyWithError } from '@test/mockApi';
import { advanceTime, disconnectNetwork, renderScreen } from '@test/renderScreen';
import { isSwitchOn, pressButton, pressControl, setSwitch } from '@test/userActions';

import { AvailabilityScreen } from './AvailabilityScreen';

const PATH = '/me/availability';
const MONDAY_RULE = { weekday: 0, startMin: 600, endMin: 840 };
const DEFAULT_HOURS = { startMin: 540, endMin: 1020 };

let storedAvailability;

function storeAvailability({ data }) {
  storedAvailability = JSON.parse(data);
  return [200, storedAvailability];
}

async function renderEditor() {
  await renderScreen(AvailabilityScreen, { user: TEACHER });
  await screen.findByText('Every week');
}

async function setSwitches(names, isOn) {
  for (const name of names) setSwitch(name, isOn);
  await advanceTime(10);
}

async function setMondayEnd(time) {
  await pressButton('Edit Monday, 10:00–14:00');
  await pressButton('Until: 14:00');
  pickTime(time);
}

beforeEach(() => {
  storedAvailability = { rules: [MONDAY_RULE], exceptions: [] };
  mockApi.onGet(PATH).reply(() => [200, storedAvailability]);
  mockApi.onPut(PATH).reply(storeAvailability);
});

describe('states', () => {
  it('tells a teacher without hours what to do', async () => {
    storedAvailability.rules = [];

    await renderEditor();

    expect(screen.getByText(/^Switch on the days you teach/)).toBeOnTheScreen();
  });

  it('disables editing while offline', async () => {
    await renderEditor();

    disconnectNetwork();

    expect(screen.getByRole('button', { name: 'Edit Monday, 10:00–14:00' })).toBeDisabled();
  });
});

describe('weekly hours', () => {
  it('restores the hours of a day on Undo', async () => {
    await renderEditor();
    await setSwitches(['Monday'], false);

    await pressButton('Undo');

    const savedRules = listRequests('put', PATH).map(({ body }) => body.rules);
    expect(savedRules).toEqual([[], [MONDAY_RULE]]);
  });

  it('restores the hours of a day that is switched on again', async () => {
    await renderEditor();
    await setSwitches(['Monday'], false);

    await setSwitches(['Monday'], true);

    expect(storedAvailability.rules).toEqual([MONDAY_RULE]);
  });

  it('adds a second window to a day', async () => {
    await renderEditor();

    await pressButton('Add hours on Monday');
    await pressButton('Save');

    expect(storedAvailability.rules).toEqual([
      MONDAY_RULE,
      { weekday: 0, startMin: 900, endMin: 1020 },
    ]);
  });

  it('copies hours to another day', async () => {
    await renderEditor();
    await pressButton('Edit Monday, 10:00–14:00');

    await pressControl('checkbox', 'Friday');
    await pressButton('Save');

    expect(storedAvailability.rules).toEqual([MONDAY_RULE, { ...MONDAY_RULE, weekday: 4 }]);
  });

  it('reads midnight as an end of 24:00', async () => {
    await renderEditor();

    await setMondayEnd('00:00');
    await pressButton('Save');

    expect(screen.getByText('10:00–24:00')).toBeOnTheScreen();
  });

  it('says that a window is too short for a lesson', async () => {
    await renderEditor();

    await setMondayEnd('10:30');

    expect(screen.getByText(/^10:00–10:30 is too short to book/)).toBeOnTheScreen();
  });

  it('refuses an end before its start', async () => {
    await renderEditor();

    await setMondayEnd('09:30');

    expect(screen.getByText('The end must be later than the start, 10:00.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('specific dates', () => {
  it('adds extra hours on a chosen date', async () => {
    await renderEditor();
    await pressButton('Add a specific date');
    await pressControl('radio', 'Extra hours');
    await pressButton(/^Date/);
    pickDate('2027-03-02');

    await pressButton('Save');

    expect(storedAvailability.exceptions).toEqual([
      { date: '2027-03-02', blocked: false, ...DEFAULT_HOURS },
    ]);
  });

  it('marks extra hours that a day off overrides', async () => {
    storedAvailability.exceptions = [
      { date: '2027-03-01', blocked: true },
      { date: '2027-03-01', blocked: false, ...DEFAULT_HOURS },
    ];

    await renderEditor();

    expect(screen.getByText(/Overridden by time off$/)).toBeOnTheScreen();
  });

  it('restores a removed day off on Undo', async () => {
    storedAvailability.exceptions = [{ date: '2027-03-01', blocked: true }];
    await renderEditor();
    await pressButton(/Monday 1 March/);
    await pressButton('Remove');

    await pressButton('Undo');

    expect(storedAvailability.exceptions).toMatchObject([{ date: '2027-03-01', blocked: true }]);
  });

  it('removes consecutive days off together', async () => {
    const dates = ['2027-03-01', '2027-03-02', '2027-03-04'];
    storedAvailability.exceptions = dates.map((date) => ({ date, blocked: true }));
    await renderEditor();

    await pressButton(/2 days off/);
    await pressButton('Remove');

    expect(storedAvailability.exceptions).toEqual([{ date: '2027-03-04', blocked: true }]);
  });

  it.each([
    { kind: 'Blocked hours', blocked: true },
    { kind: 'Extra hours', blocked: false },
  ])('replaces a day off with $kind', async ({ kind, blocked }) => {
    storedAvailability.exceptions = [{ date: '2027-03-01', blocked: true }];
    await renderEditor();
    await pressButton(/Monday 1 March/);

    await pressControl('radio', kind);
    await pressButton('Save');

    expect(storedAvailability.exceptions).toEqual([
      { date: '2027-03-01', blocked, ...DEFAULT_HOURS },
    ]);
  });

  it('refuses hours that have passed', async () => {
    jest.setSystemTime(new Date('2027-02-26T19:00+07:00'));
    await renderEditor();
    await pressButton('Add a specific date');

    await pressControl('radio', 'Extra hours');

    expect(screen.getByText(/already passed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('refuses extra hours on a day off', async () => {
    storedAvailability.exceptions = [{ date: '2027-02-26', blocked: true }];
    await renderEditor();
    await pressButton('Add a specific date');

    await pressControl('radio', 'Extra hours');

    expect(screen.getByText(/already cover this time/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('saving', () => {
  it('shows edits at once and sends one at a time', async () => {
    mockApi.onPut(PATH).reply(replyNever);
    await renderEditor();

    await setSwitches(['Tuesday', 'Wednesday'], true);

    expect(screen.getAllByText('09:00–17:00')).toHaveLength(2);
    expect(listRequests('put', PATH)).toHaveLength(1);
  });

  it('rolls back only the edit that failed', async () => {
    const reply = jest
      .fn(storeAvailability)
      .mockImplementationOnce(replyWithError(500, 'internal_error'));
    mockApi.onPut(PATH).reply(reply);
    await renderEditor();

    await setSwitches(['Tuesday', 'Wednesday'], true);

    expect(screen.getByText(/^Your change was not saved/)).toBeOnTheScreen();
    expect(isSwitchOn('Tuesday')).toBe(false);
    expect(isSwitchOn('Wednesday')).toBe(true);
  });

  it('saves a failed edit on Retry', async () => {
    mockApi.onPut(PATH).reply(replyWithError(500, 'internal_error'));
    await renderEditor();
    await setSwitches(['Tuesday'], true);
    mockApi.onPut(PATH).reply(storeAvailability);

    await pressButton('Retry');

    expect(storedAvailability.rules).toEqual([MONDAY_RULE, { weekday: 1, ...DEFAULT_HOURS }]);
  });

  it('keeps a day off that was added on another phone', async () => {
    await renderEditor();
    const exceptions = [{ date: '2027-03-01', blocked: true }];
    storedAvailability = { ...storedAvailability, exceptions };

    await setSwitches(['Monday'], false);

    expect(storedAvailability).toMatchObject({ rules: [], exceptions });
  });
});
