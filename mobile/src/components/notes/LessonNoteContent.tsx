import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonNoteDetail } from '@/api/generated';
import { TranslationBadge } from '@/components/chat/TranslationBadge';
import { MediaGallery } from '@/components/media/MediaGallery';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { UserText } from '@/components/ui/UserText';
import { useCurrentUser } from '@/hooks/useCurrentUser';

interface NoteParagraphProps {
  icon: IconName;
  title: string;
  text: string;
}

function NoteParagraph({ icon, title, text }: NoteParagraphProps): ReactElement | null {
  if (!text) return null;
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Icon name={icon} size={16} color="accentText" />
        <Column isFlexible>
          <Text variant="control">{title}</Text>
        </Column>
      </Row>
      <UserText text={text} />
    </Column>
  );
}

/** The learner reads the translation, and the teacher what they wrote. */
export function LessonNoteContent({ note }: { note: LessonNoteDetail }): ReactElement {
  const { t } = useTranslation();
  const isAuthor = useCurrentUser().id === note.teacher.id;
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const texts = isAuthor || isOriginalShown ? note : note.translation;

  return (
    <Column gap="md">
      <NoteParagraph
        icon="checkmark-circle"
        title={t('notes.covered')}
        text={texts.coveredText ?? note.coveredText}
      />
      <NoteParagraph
        icon="musical-notes"
        title={t('notes.practice')}
        text={texts.practiceText ?? note.practiceText}
      />
      {!isAuthor && (
        <TranslationBadge
          state={note.translation.state}
          isOriginalShown={isOriginalShown}
          onToggle={() => setIsOriginalShown(!isOriginalShown)}
        />
      )}
      {note.attachments.length > 0 && (
        <MediaGallery items={note.attachments.map((media) => ({ media }))} />
      )}
    </Column>
  );
}
