import type { TeacherDetail } from '@/api/generated';
import type { RequestDraft } from '@/utils/requestDraft';

export interface RequestFieldProps {
  teacher: TeacherDetail;
  draft: RequestDraft;
  onChange: (changes: Partial<RequestDraft>) => void;
}
