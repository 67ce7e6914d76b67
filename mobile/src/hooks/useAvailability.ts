import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { type Availability, getAvailability, replaceAvailability } from '@/api/generated';
import { PERSISTED_QUERY } from '@/api/queryClient';
import { showSnackbar } from '@/store/snackbar';

import { useScreenQuery } from './useScreenQuery';
import { invalidateSlots } from './useSlots';
import { TEACHER_KEYS } from './useTeachers';

/** Must be idempotent: for one render it may be applied to data that already includes it. */
type AvailabilityEdit = (availability: Availability) => Availability;

export interface AvailabilityEditor {
  /** Includes the edits that are still being saved. */
  availability: Availability;
  saveEdit: (edit: AvailabilityEdit) => void;
}

const AVAILABILITY_KEY = ['availability'];

export function useAvailabilityQuery(): UseQueryResult<Availability> {
  return useScreenQuery({
    ...PERSISTED_QUERY,
    queryKey: AVAILABILITY_KEY,
    queryFn: async ({ signal }) => (await getAvailability({ signal })).data,
  });
}

async function sendEdit(edit: AvailabilityEdit): Promise<Availability> {
  // The request replaces everything, so a cached copy would undo edits made on another phone.
  const { data: currentAvailability } = await getAvailability();
  return (await replaceAvailability({ body: edit(currentAvailability) })).data;
}

/** Shows each edit at once and saves them in order. A failure rolls back that edit alone. */
export function useAvailabilityEditor(savedAvailability: Availability): AvailabilityEditor {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [pendingEdits, setPendingEdits] = useState<AvailabilityEdit[]>([]);

  const { mutate: saveEdit } = useMutation({
    scope: { id: 'availability' },
    meta: { hasInlineError: true },
    mutationFn: sendEdit,
    onMutate: (edit) => setPendingEdits((edits) => [...edits, edit]),
    async onSuccess(availability) {
      await queryClient.cancelQueries({ queryKey: AVAILABILITY_KEY });
      queryClient.setQueryData(AVAILABILITY_KEY, availability);
      void invalidateSlots(queryClient);
      void queryClient.invalidateQueries({ queryKey: TEACHER_KEYS.all });
    },
    onError(error, edit): void {
      showSnackbar(t('availability.saveFailed', { reason: getErrorMessage(error) }), {
        label: t('common.actions.retry'),
        onPress: () => saveEdit(edit),
      });
    },
    onSettled: () => setPendingEdits((edits) => edits.slice(1)),
  });

  const availability = pendingEdits.reduce((result, edit) => edit(result), savedAvailability);
  return { availability, saveEdit };
}
