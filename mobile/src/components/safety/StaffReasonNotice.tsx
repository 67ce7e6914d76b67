import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TextTranslation } from '@/api/generated';
import { TranslationBadge } from '@/components/translation/TranslationBadge';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useTranslatedTexts } from '@/hooks/ui/useTranslatedTexts';

interface StaffReasonNoticeProps {
  icon: IconName;
  /** The sentence that quotes `reason`. */
  messageKey: 'safety.staffReason' | 'safety.name.rejected';
  reason: string;
  translation: TextTranslation;
}

export function StaffReasonNotice({
  icon,
  messageKey,
  reason,
  translation,
}: StaffReasonNoticeProps): ReactElement {
  const { t } = useTranslation();
  const texts = useTranslatedTexts([translation]);
  const message = t(messageKey, { reason: texts.getShownText(reason, translation) });
  return (
    <Column gap="xs">
      <Notice tone="warning" icon={icon} message={message} />
      <TranslationBadge texts={texts} />
    </Column>
  );
}
