import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Subject, TeacherListItem } from '@/api/generated';
import { TeacherRow } from '@/components/teacher/TeacherRow';
import { Sheet } from '@/components/ui/Sheet';

interface MarkerSheetProps {
  teachers: TeacherListItem[];
  subject: Subject | undefined;
  onClose: () => void;
}

/** The teachers of the pressed marker, where `MapCards` would cover the map. */
export function MarkerSheet({ teachers, subject, onClose }: MarkerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('search.map.markerTitle')} onClose={onClose}>
      {teachers.map((teacher) => (
        <TeacherRow key={teacher.id} teacher={teacher} subject={subject} />
      ))}
    </Sheet>
  );
}
