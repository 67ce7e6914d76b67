import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonNoteDetail } from '@/api/generated';
import { MediaGallery } from '@/components/media/MediaGallery';
import { TranslationBadge } from '@/components/translation/TranslationBadge';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { useTranslatedTexts } from '@/hooks/ui/useTranslatedTexts';

interface NoteParagraphProps {
  icon: IconName;
  title: string;
  text: string;
}

function NoteParagraph({ icon, title, text }: NoteParagraphProps): ReactElement | null {
  if (!text) return null;
  return (
    <Column gap="xs">
      <AdaptiveRow gap="sm" leading={<Icon name={icon} size={16} color="accentText" />}>
        <Text variant="control">{title}</Text>
      </AdaptiveRow>
      <UserText hasLinks text={text} />
    </Column>
  );
}

/** The learner reads the translation, and the teacher what they wrote. */
export function LessonNoteContent({ note }: { note: LessonNoteDetail }): ReactElement {
  const { t } = useTranslation();
  const texts = useTranslatedTexts([note.coveredTranslation, note.practiceTranslation]);

  return (
    <Column gap="md">
      <NoteParagraph
        icon="checkmark-circle"
        title={t('notes.covered')}
        text={texts.getShownText(note.coveredText, note.coveredTranslation)}
      />
      <NoteParagraph
        icon="musical-notes"
        title={t('notes.practice')}
        text={texts.getShownText(note.practiceText, note.practiceTranslation)}
      />
      <TranslationBadge texts={texts} />
      {note.attachments.length > 0 && (
        <MediaGallery items={note.attachments.map((media) => ({ media }))} />
      )}
    </Column>
  );
}
