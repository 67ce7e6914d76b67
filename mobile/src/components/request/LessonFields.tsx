import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import type { Language } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/Switch';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { DURATION_RANGE_MIN, LEARNER_COUNT_RANGE } from '@/utils/requestDraft';

import type { RequestFieldProps } from './types';

function LanguageField({ teacher, draft, onChange }: RequestFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(language: Language): void {
    onChange({ language });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('request.language')}
        value={t(`common.languages.${draft.language}`)}
        onPress={teacher.languages.length > 1 ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <Portal>
          <Sheet
            title={t('request.language')}
            subtitle={t('request.languageHint', { name: getFirstName(teacher) })}
            onClose={() => setIsSheetOpen(false)}
          >
            {teacher.languages.map((language) => (
              <RadioRow
                key={language}
                title={t(`common.languages.${language}`)}
                isSelected={language === draft.language}
                onSelect={() => selectLanguage(language)}
              />
            ))}
          </Sheet>
        </Portal>
      )}
    </>
  );
}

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
