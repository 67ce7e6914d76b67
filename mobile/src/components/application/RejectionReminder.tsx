import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/theme';
import { useTeacherApplicationQuery } from '@/hooks/teaching/useTeacherApplication';

/** Keeps the reason for a rejection in view while the applicant corrects their answers. */
export function RejectionReminder(): ReactElement | null {
  const { t } = useTranslation();
  const reason = useTeacherApplicationQuery().data?.rejectReason;
  if (!reason) return null;

  return (
    <View style={styles.reminder}>
      <Notice
        tone="warning"
        icon="create-outline"
        message={t('application.status.rejected.reminder', { reason })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: { marginTop: SPACING.md },
});
