import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/Switch';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { DURATION_RANGE_MIN, LEARNER_COUNT_RANGE } from '@/utils/requestDraft';

import { LanguageField } from './LanguageField';
import type { RequestFieldProps } from './types';

export function LessonFields(props: RequestFieldProps): ReactElement {
  const { draft, onChange } = props;
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return (
    <View style={styles.fields}>
      <ListRow
        icon="time-outline"
        title={t('request.duration')}
        trailing={
          <Stepper
            {...DURATION_RANGE_MIN}
            label={t('request.duration')}
            value={draft.durationMin}
            formatValue={formatDuration}
            onChange={(durationMin) => onChange({ durationMin })}
          />
        }
      />
      <ListRow
        icon="people-outline"
        title={t('request.learners')}
        subtitle={t('request.learnersHint')}
        trailing={
          <Stepper
            {...LEARNER_COUNT_RANGE}
            label={t('request.learners')}
            value={draft.learnerCount}
            onChange={(learnerCount) => onChange({ learnerCount })}
          />
        }
      />
      <LanguageField {...props} />
      <SwitchRow
        icon="camera-outline"
        title={t('request.mediaAllowed')}
        isOn={draft.mediaAllowed}
        onChange={(mediaAllowed) => onChange({ mediaAllowed })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { marginTop: SPACING.md },
});
