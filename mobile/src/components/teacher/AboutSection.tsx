import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeacherDetail } from '@/api/generated';
import { TranslationBadge } from '@/components/translation/TranslationBadge';
import { Badge } from '@/components/ui/Badge';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { useTranslatedTexts } from '@/hooks/ui/useTranslatedTexts';
import { formatAgeGroups } from '@/utils/teachers';
import { MINUTES_PER_HOUR } from '@/utils/timeWindows';

import { ExpandableText } from './ExpandableText';

export function AboutSection({ teacher }: { teacher: TeacherDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { bio, bioTranslation, ageGroups, replyTimeMin } = teacher;
  const texts = useTranslatedTexts([bioTranslation]);
  if (bio === '' && ageGroups.length === 0 && replyTimeMin === null) return null;

  return (
    <>
      <SectionHeader title={t('teacher.profile.about')} />
      <Column gap="sm">
        {bio !== '' && (
          <ExpandableText text={texts.getShownText(bio, bioTranslation)}>
            <TranslationBadge texts={texts} />
          </ExpandableText>
        )}
        <Row gap="sm" isWrapping>
          {ageGroups.length > 0 && (
            <Badge tone="neutral" icon="people-outline" label={formatAgeGroups(ageGroups, t)} />
          )}
          {replyTimeMin !== null && (
            <Badge
              tone="neutral"
              icon="flash-outline"
              label={t('teacher.profile.replyTime', {
                count: Math.max(1, Math.ceil(replyTimeMin / MINUTES_PER_HOUR)),
              })}
            />
          )}
        </Row>
      </Column>
    </>
  );
}
