import type { TFunction } from 'i18next';

import type { AgeGroup, TeacherListItem } from '@/api/generated';
import { AGE_GROUPS } from '@/constants/teacherProfile';
import type { LessonChoice } from '@/navigation/types';

import { getTimestamp } from './dates';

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

/** "Children, Adults" or "All ages". Empty for a teacher who has not chosen. */
export function formatAgeGroups(ageGroups: AgeGroup[], t: TFunction): string {
  if (ageGroups.length === AGE_GROUPS.length) return t('common.allAges');
  const names = ageGroups.map((ageGroup) => t(`common.ageGroups.${ageGroup}`));
  return names.join(t('common.listSeparator'));
}

/** Completes `choice` with the subject of the teacher's listed price, and their next free start. */
export function resolveLessonChoice(
  { subjects, pricePerHourSatang, nextSlotAt }: TeacherListItem,
  choice: LessonChoice,
): LessonChoice & { pricePerHourSatang: number } {
  const offer =
    subjects.find(({ subject }) => subject === choice.subject) ??
    subjects.find((candidate) => candidate.pricePerHourSatang === pricePerHourSatang);
  // A start before the next free one has passed or been taken.
  const isStartOffered =
    choice.startAt && nextSlotAt && getTimestamp(choice.startAt) >= getTimestamp(nextSlotAt);
  return {
    subject: offer?.subject,
    pricePerHourSatang: offer?.pricePerHourSatang ?? pricePerHourSatang,
    startAt: isStartOffered ? choice.startAt : (nextSlotAt ?? undefined),
  };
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
