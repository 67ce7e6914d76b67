import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { MAX_REQUEST_MESSAGE_LENGTH } from '@/utils/requestDraft';

import type { RequestFieldProps } from './types';

export function MessageField({ teacher, draft, onChange }: RequestFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const limit = MAX_REQUEST_MESSAGE_LENGTH;
  return (
    <View style={styles.field}>
      <TextField
        multiline
        label={t('request.message.label', { name: getFirstName(teacher) })}
        placeholder={t('request.message.placeholder')}
        hint={t('request.message.hint')}
        error={draft.message.length > limit ? t('common.tooLong', { limit }) : undefined}
        characterLimit={limit}
        value={draft.message}
        onChangeText={(message) => onChange({ message })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.xl, marginBottom: SPACING.sm },
});
