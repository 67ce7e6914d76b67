import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/generated';
import { Chip } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Row } from '@/components/ui/Stack';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '@/constants/languages';
import { toggleOption } from '@/utils/arrays';

interface LanguageFilterProps {
  value: Language[];
  onChange: (languages: Language[]) => void;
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
            isSelected={value.includes(language)}
            onPress={() => onChange(toggleOption(LANGUAGES, value, language))}
          />
        ))}
      </Row>
    </>
  );
}
