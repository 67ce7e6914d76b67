import type { ReactElement } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function LessonNoteEditorScreen(): ReactElement {
  return (
    <Screen>
      <Header title="LessonNoteEditor" />
    </Screen>
  );
}
