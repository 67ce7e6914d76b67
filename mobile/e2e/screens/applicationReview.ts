import { openScreen, pressButton } from '../support/pageActions';
import type { ScreenCase } from '../support/screenCases';

async function openOldestApplication(page, { server, user }) {
  const { items } = await server.callApi('GET', '/admin/applications', { user });
  await openScreen(page, 'ApplicationReview', { teacherId: items[0].applicant.id });
}

function buildButtonCase(name, buttonName) {
  return {
    name,
    account: 'admin',
    async open(page, context) {
      await openOldestApplication(page, context);
      await pressButton(page, buttonName);
    },
  };
}

export const screenCases: ScreenCase[] = [
  {
    name: 'queue',
    account: 'admin',
    hasQueryStates: true,
    hasVariants: true,
    open: (page) => openScreen(page, 'ApplicationQueue'),
  },
  {
    name: 'queue-empty',
    account: 'admin',
    async open(page, { server, user }) {
      const { items } = await server.callApi('GET', '/admin/applications', { user });
      for (const { applicant } of items) {
        await server.callApi('POST', `/admin/applications/${applicant.id}/approve`, { user });
      }
      await openScreen(page, 'ApplicationQueue');
    },
  },
  {
    name: 'review',
    account: 'admin',
    hasQueryStates: true,
    hasVariants: true,
    open: openOldestApplication,
  },
  buildButtonCase('document', 'Photo: ID card or passport'),
  buildButtonCase('approval', 'Approve'),
  buildButtonCase('missing-reason', 'Reject'),
];
