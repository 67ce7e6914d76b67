import { findText, openScreen, pressButton } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

function openStudents(page) {
  return openScreen(page, 'Students');
}

async function openStudent(page, { server, user }) {
  const { items } = await server.callApi('GET', '/me/students', { user });
  const student = items.find(({ learnerProfiles }) => learnerProfiles[0]?.name === 'Lily');
  await openScreen(page, 'Student', { studentId: student.id });
}

export const screenCases: ScreenCase[] = [
  { name: 'list', account: 'teacher', hasQueryStates: true, hasVariants: true, open: openStudents },
  { name: 'empty', account: 'newTeacher', open: openStudents },
  { name: 'page', account: 'teacher', hasQueryStates: true, hasVariants: true, open: openStudent },
  {
    name: 'notes',
    account: 'teacher',
    async open(page, context) {
      await openStudent(page, context);
      await pressButton(page, 'All notes');
    },
  },
  {
    name: 'next-lesson',
    account: 'teacher',
    async open(page, context) {
      await openStudent(page, context);
      await findText(page, '15:00–16:00').first().click();
      await findText(page, /^Notes and next lessons/).scrollIntoViewIfNeeded();
    },
  },
];
