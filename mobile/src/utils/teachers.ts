import type { TFunction } from 'i18next';

import type { TeacherListItem } from '@/api/generated';

export type TeacherGroup = [TeacherListItem, ...TeacherListItem[]];

export function formatLanguages(
  { languages }: Pick<TeacherListItem, 'languages'>,
  t: TFunction,
): string {
  const names = languages.map((language) => t(`common.languages.${language}`));
  return names.join(t('common.listSeparator'));
}

export function formatSubjects({ subjects }: TeacherListItem, t: TFunction): string {
  const names = subjects.map(({ subject }) => t(`common.subjects.${subject}`));
  return names.join(t('common.listSeparator'));
}

/**
 * Groups the teachers who share a map marker: those within `markerSize`, in degrees, of a group's
 * first teacher. Groups and their members keep the given order.
 */
export function groupTeachersByMarker(
  teachers: TeacherListItem[],
  markerSize: { width: number; height: number },
): TeacherGroup[] {
  const groups: TeacherGroup[] = [];
  for (const teacher of teachers) {
    const group = groups.find(
      ([{ location }]) =>
        Math.abs(location.lng - teacher.location.lng) <= markerSize.width &&
        Math.abs(location.lat - teacher.location.lat) <= markerSize.height,
    );
    if (group) group.push(teacher);
    else groups.push([teacher]);
  }
  return groups;
}
