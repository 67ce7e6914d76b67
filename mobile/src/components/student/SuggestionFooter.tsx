import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StudentDetail } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Text } from '@/components/ui/Text';
import { useSuggestLessonsMutation } from '@/hooks/teaching/useStudents';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { showSnackbar } from '@/store/snackbar';
import { getTimestamp } from '@/utils/dates';

export function SuggestionFooter({ student }: { student: StudentDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, getFirstName } = useFormatters();
  const now = useNow();
  const suggestMutation = useSuggestLessonsMutation(student.id);
  const { nextSuggestionAt } = student;
  const isTooSoon = nextSuggestionAt !== null && now < getTimestamp(nextSuggestionAt);

  function handleSuccess(): void {
    showSnackbar(t('students.suggestion.sent', { name: getFirstName(student.learner) }));
  }

  return (
    <Footer>
      {isTooSoon && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('students.suggestion.again', { time: formatDateTime(nextSuggestionAt) })}
        </Text>
      )}
      <Button
        icon="repeat"
        requiresNetwork
        label={t('students.suggestion.send')}
        disabled={isTooSoon}
        isLoading={suggestMutation.isPending}
        onPress={() => suggestMutation.mutate(undefined, { onSuccess: handleSuccess })}
      />
    </Footer>
  );
}
