import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LearnerProfileItem } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { MAX_LEARNER_PROFILE_COUNT } from '@/constants/learnerProfiles';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';

interface LearnerProfileListProps {
  profiles: LearnerProfileItem[];
  onAdd: () => void;
  onEdit: (profile: LearnerProfileItem) => void;
}

export function LearnerProfileList({
  profiles,
  onAdd,
  onEdit,
}: LearnerProfileListProps): ReactElement {
  const { t } = useTranslation();
  const { formatLearners } = useFormatters();
  const now = useNow();
  const addAction = { label: t('learners.add'), requiresNetwork: true, onPress: onAdd };
  const isAtLimit = profiles.length >= MAX_LEARNER_PROFILE_COUNT;

  if (profiles.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          artwork="wavingHand"
          title={t('learners.emptyTitle')}
          message={t('learners.emptyMessage')}
          action={addAction}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollContent>
        {profiles.map((profile) => (
          <ListRow
            key={profile.id}
            leading={<Avatar user={{ name: profile.name, avatarUrl: null }} size={44} />}
            title={formatLearners([profile], now)}
            subtitle={t(`learners.levels.${profile.level}`)}
            onPress={() => onEdit(profile)}
          />
        ))}
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t(isAtLimit ? 'errors.learner_profile_limit' : 'learners.privacy')}
        </Text>
      </ScrollContent>
      <Footer>
        <Button {...addAction} icon="add" disabled={isAtLimit} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: SPACING.lg },
});
