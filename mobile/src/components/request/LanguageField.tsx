import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/generated';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/ui/useFormatters';

import type { RequestFieldProps } from './types';

export function LanguageField({ teacher, draft, onChange }: RequestFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getFirstName } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasAlternative = teacher.languages.some((language) => language !== draft.language);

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
        onPress={hasAlternative ? () => setIsSheetOpen(true) : undefined}
      />
      {!teacher.languages.includes(draft.language) && (
        <FieldError message={t('errors.language_unavailable')} />
      )}
      {isSheetOpen && (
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
      )}
    </>
  );
}
