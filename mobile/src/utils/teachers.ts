import type { TFunction } from 'i18next';

import type { TeacherListItem } from '@/api/generated';

export type TeacherGroup = [TeacherListItem, ...TeacherListItem[]];

export function formatLanguages({ languages }: TeacherListItem, t: TFunction): string {
  const names = languages.map((language) => t(`common.languages.${language}`));
  return names.join(t('common.listSeparator'));
}

export function formatSubjects({ subjects }: TeacherListItem, t: TFunction): string {
  const names = subjects.map(({ subject }) => t(`common.subjects.${subject}`));
  return names.join(t('common.listSeparator'));
}

/** Groups the teachers who share a map marker. Groups and their members keep the given order. */
export function groupTeachersByLocation(teachers: TeacherListItem[]): TeacherGroup[] {
  const groups = new Map<string, TeacherGroup>();
  for (const teacher of teachers) {
    const key = `${teacher.location.lat},${teacher.location.lng}`;
    const group = groups.get(key);
    if (group) group.push(teacher);
    else groups.set(key, [teacher]);
  }
  return [...groups.values()];
}
