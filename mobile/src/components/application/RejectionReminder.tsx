import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StaffReasonNotice } from '@/components/safety/StaffReasonNotice';
import { SPACING } from '@/constants/theme';
import { useTeacherApplicationQuery } from '@/hooks/teaching/useTeacherApplication';

/** Keeps the reason for a rejection in view while the applicant corrects their answers. */
export function RejectionReminder(): ReactElement | null {
  const application = useTeacherApplicationQuery().data;
  if (!application?.rejectReason) return null;

  return (
    <View style={styles.reminder}>
      <StaffReasonNotice
        icon="create-outline"
        messageKey="safety.staffReason"
        reason={application.rejectReason}
        translation={application.reasonTranslation}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: { marginTop: SPACING.md },
});
