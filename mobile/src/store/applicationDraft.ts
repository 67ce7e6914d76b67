import { hashKey } from '@tanstack/react-query';

import type {
  ApplicationDocumentInput,
  TeacherApplication,
  TeacherProfileInput,
} from '@/api/generated';
import { DEFAULT_NOTICE_HOURS } from '@/constants/teacherProfile';
import { buildFormValues, type TeacherFormValues } from '@/utils/teacherForm';

import { createAccountStore } from './accountStorage';

export const APPLICATION_STEPS = ['about', 'lessons', 'documents', 'review'] as const;

export type ApplicationStep = (typeof APPLICATION_STEPS)[number];

/** Holds no URL, so that nothing stored on the phone can open the document. */
export interface DraftDocument extends ApplicationDocumentInput {
  fileName: string | null;
}

interface ApplicationDraft {
  step: ApplicationStep;
  /** Null until the applicant enters something. */
  values: TeacherFormValues | null;
  documents: DraftDocument[];
}

const EMPTY_DRAFT: ApplicationDraft = { step: 'about', values: null, documents: [] };

/** Version 1 had no `ageGroups` and no `minNoticeHours`. */
function migrateDraft(storedDraft: unknown): ApplicationDraft {
  const { values, ...otherFields } = storedDraft as ApplicationDraft;
  const addedValues = { ageGroups: [], minNoticeHours: DEFAULT_NOTICE_HOURS };
  return { ...otherFields, values: values && { ...values, ...addedValues } };
}

export const useApplicationDraftStore = createAccountStore('applicationDraft', EMPTY_DRAFT, {
  version: 2,
  migrate: migrateDraft,
});

export function updateApplicationDraft(changes: Partial<ApplicationDraft>): void {
  useApplicationDraftStore.setState(changes);
}

export function clearApplicationDraft(): void {
  updateApplicationDraft(EMPTY_DRAFT);
}

/** Copies `application` into the draft, unless there are unsent changes to continue. */
export function prefillApplicationDraft(application: TeacherApplication): void {
  if (useApplicationDraftStore.getState().values !== null) return;
  updateApplicationDraft({
    values: buildFormValues(application),
    documents: application.documents.map(({ kind, fileKey, media }) => ({
      kind,
      fileKey,
      fileName: media.fileName,
    })),
  });
}

function differsFromApplication(
  { values, documents }: ApplicationDraft,
  application: TeacherApplication,
): boolean {
  if (values === null) return false;
  const draftKeys = documents.map(({ fileKey }) => fileKey);
  const sentKeys = application.documents.map(({ fileKey }) => fileKey);
  return hashKey([values, draftKeys]) !== hashKey([buildFormValues(application), sentKeys]);
}

export function useHasUnsentChanges(application: TeacherApplication): boolean {
  return useApplicationDraftStore((draft) => differsFromApplication(draft, application));
}

/** An unedited copy would count as a change once another phone has edited the application. */
export function clearUneditedDraft(application: TeacherApplication): void {
  const draft = useApplicationDraftStore.getState();
  if (!differsFromApplication(draft, application)) clearApplicationDraft();
}

/** Returns the answers that were still unsent at the approval, or null if `profile` has them. */
export function useUnsentValues(profile: TeacherProfileInput): TeacherFormValues | null {
  const values = useApplicationDraftStore((draft) => draft.values);
  return hashKey([values]) === hashKey([buildFormValues(profile)]) ? null : values;
}

export function addDraftDocument(document: DraftDocument): void {
  useApplicationDraftStore.setState(({ documents }) => ({ documents: [...documents, document] }));
}

export function removeDraftDocument(fileKey: string): void {
  useApplicationDraftStore.setState(({ documents }) => ({
    documents: documents.filter((document) => document.fileKey !== fileKey),
  }));
}
