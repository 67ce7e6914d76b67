import type { LessonNoteDetail, MediaView } from '@/api/generated';

export type NoteValues = Pick<LessonNoteDetail, 'coveredText' | 'practiceText' | 'attachments'>;

/** Keeps both texts if each side has changed `base`. */
function mergeTexts(base: string, local: string, remote: string): string {
  if (local === base) return remote;
  if (remote === base || local.includes(remote)) return local;
  return `${remote}\n\n${local}`.trim();
}

function hasFile(files: MediaView[], { fileKey }: MediaView): boolean {
  return files.some((file) => file.fileKey === fileKey);
}

function mergeAttachments(base: MediaView[], local: MediaView[], remote: MediaView[]): MediaView[] {
  const keptFiles = remote.filter((file) => hasFile(local, file) || !hasFile(base, file));
  const addedFiles = local.filter((file) => !hasFile(base, file) && !hasFile(remote, file));
  return [...keptFiles, ...addedFiles];
}

/** Combines two edits of `base`, so that nothing added by either is lost. */
export function mergeNotes(base: NoteValues, local: NoteValues, remote: NoteValues): NoteValues {
  return {
    coveredText: mergeTexts(base.coveredText, local.coveredText, remote.coveredText),
    practiceText: mergeTexts(base.practiceText, local.practiceText, remote.practiceText),
    attachments: mergeAttachments(base.attachments, local.attachments, remote.attachments),
  };
}
