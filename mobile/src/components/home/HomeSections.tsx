import type { ReactElement } from 'react';

import { useActionItemsQuery } from '@/hooks/bookings/useActionItems';
import { useRegularTeachersQuery } from '@/hooks/bookings/useSeries';

import { ActionCards } from './ActionCards';
import { RegularTeachers } from './RegularTeachers';

export function useHasHomeSections(): boolean {
  const { unpaidRequests = [], proposals = [] } = useActionItemsQuery().data ?? {};
  const regularTeachers = useRegularTeachersQuery().data ?? [];
  return [unpaidRequests, proposals, regularTeachers].some((items) => items.length > 0);
}

/** What Home shows above the results while there is no search. */
export function HomeSections(): ReactElement {
  return (
    <>
      <ActionCards />
      <RegularTeachers />
    </>
  );
}
