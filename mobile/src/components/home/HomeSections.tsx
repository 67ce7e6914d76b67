import type { ReactElement, ReactNode } from 'react';

import { ActionCards } from './ActionCards';
import { RegularTeachers } from './RegularTeachers';

/** What Home shows above the results while there is no search or filter. */
export function HomeSections({ resultsHeader }: { resultsHeader?: ReactNode }): ReactElement {
  return (
    <>
      <ActionCards />
      <RegularTeachers footer={resultsHeader} />
    </>
  );
}
