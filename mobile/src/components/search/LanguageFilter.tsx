import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/generated';
import { Chip } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Row } from '@/components/ui/Stack';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '@/constants/languages';

interface LanguageFilterProps {
  value: Language | undefined;
  onChange: (language: Language | undefined) => void;
}

export function LanguageFilter({ value, onChange }: LanguageFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('search.filters.language')} />
      <Row gap="sm" isWrapping>
        {LANGUAGES.map((language) => (
          <Chip
            key={language}
            label={NATIVE_LANGUAGE_NAMES[language]}
            isSelected={language === value}
            onPress={() => onChange(language === value ? undefined : language)}
          />
        ))}
      </Row>
    </>
  );
}
