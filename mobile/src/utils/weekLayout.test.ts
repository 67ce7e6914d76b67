import { getVisibleWindow, listFreeWindows, positionLessons, splitIntoHours } from './weekLayout';

const MONDAY = {
  date: '2027-03-01',
  workingWindows: [{ startMin: 600, endMin: 840 }],
  blockedWindows: [],
  lessons: [],
};

function buildLesson(time, durationMin = 60) {
  return { startAt: `2027-03-01T${time}+07:00`, durationMin };
}

it('widens the visible hours to a lesson outside the working hours', () => {
  const lessons = [buildLesson('06:30'), buildLesson('23:30')];

  expect(getVisibleWindow([{ ...MONDAY, lessons }])).toEqual({ startMin: 360, endMin: 1440 });
});

it('does not widen the visible hours to a whole day off', () => {
  const blockedWindows = [{ startMin: 0, endMin: 1440 }];

  expect(getVisibleWindow([{ ...MONDAY, blockedWindows }])).toEqual({
    startMin: 540,
    endMin: 1020,
  });
});

it('leaves lessons and past time out of the free windows', () => {
  const day = { ...MONDAY, lessons: [buildLesson('12:00')] };

  expect(listFreeWindows(day, Date.parse('2027-03-01T10:40+07:00'))).toEqual([
    { startMin: 630, endMin: 720 },
    { startMin: 780, endMin: 840 },
  ]);
});

it('has no free window on a past day', () => {
  expect(listFreeWindows(MONDAY, Date.parse('2027-03-02T00:00+07:00'))).toEqual([]);
});

it('joins half an hour to the last whole one', () => {
  expect(splitIntoHours({ startMin: 600, endMin: 750 })).toEqual([
    { startMin: 600, endMin: 660 },
    { startMin: 660, endMin: 750 },
  ]);
});

it('divides the width between overlapping lessons only', () => {
  const lessons = [buildLesson('10:00', 90), buildLesson('10:30'), buildLesson('11:30')];

  expect(positionLessons(lessons)).toMatchObject([
    { columnIndex: 0, columnCount: 2 },
    { columnIndex: 1, columnCount: 2 },
    { columnIndex: 0, columnCount: 1 },
  ]);
});
