import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';

interface EditorActionsProps {
  isNew: boolean;
  onRemove: () => void;
  onDone: () => void;
}

/** The footer of a sheet that edits one item of a list. */
export function EditorActions({ isNew, onRemove, onDone }: EditorActionsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ButtonRow>
      {!isNew && <Button variant="danger" label={t('common.actions.remove')} onPress={onRemove} />}
      <Button label={t('common.actions.done')} onPress={onDone} />
    </ButtonRow>
  );
}
