import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/generated';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '@/constants/languages';

interface LanguageSheetProps {
  selectedLanguage: Language;
  requiresNetwork?: boolean;
  footer?: ReactNode;
  onSelect: (language: Language) => void;
  onClose: () => void;
}

export function LanguageSheet({
  selectedLanguage,
  requiresNetwork,
  footer,
  onSelect,
  onClose,
}: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('account.language.title')}
      subtitle={t('account.language.subtitle')}
      footer={footer}
      onClose={onClose}
    >
      <Column role="radiogroup" aria-label={t('account.language.title')}>
        {LANGUAGES.map((language) => (
          <RadioRow
            key={language}
            title={NATIVE_LANGUAGE_NAMES[language]}
            isSelected={language === selectedLanguage}
            requiresNetwork={requiresNetwork}
            onSelect={() => onSelect(language)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
