import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/generated';
import { LanguageSheet } from '@/components/account/LanguageSheet';
import { Button } from '@/components/ui/Button';
import { NATIVE_LANGUAGE_NAMES } from '@/constants/languages';

interface LanguagePillProps {
  language: Language;
  onChange: (language: Language) => void;
}

export function LanguagePill({ language, onChange }: LanguagePillProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const languageName = NATIVE_LANGUAGE_NAMES[language];

  function handleSelect(selectedLanguage: Language): void {
    setIsSheetOpen(false);
    onChange(selectedLanguage);
  }

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="globe-outline"
        label={languageName}
        aria-label={t('account.language.current', { language: languageName })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LanguageSheet
          selectedLanguage={language}
          onSelect={handleSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
