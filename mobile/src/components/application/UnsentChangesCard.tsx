import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { clearApplicationDraft } from '@/store/applicationDraft';
import { confirmDiscard } from '@/store/confirmation';

interface UnsentChangesCardProps {
  /** Where the changes would go. */
  target: 'application' | 'profile';
  onReview: () => void;
}

export function UnsentChangesCard({ target, onReview }: UnsentChangesCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card variant="tinted" style={styles.card}>
      <Text role="heading" variant="bodyStrong">
        {t('application.unsent.title')}
      </Text>
      <Text>{t(`application.unsent.${target}`)}</Text>
      <ButtonRow>
        <Button
          variant="secondary"
          isCompact
          label={t('common.discard.confirm')}
          onPress={() => confirmDiscard(clearApplicationDraft)}
        />
        <Button isCompact label={t('application.unsent.review')} onPress={onReview} />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginBottom: SPACING.md,
    padding: SPACING.gutter,
    backgroundColor: colors.warningContainer,
  },
}));
