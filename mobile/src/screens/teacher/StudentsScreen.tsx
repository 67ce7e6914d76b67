import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StudentGroup } from '@/api/generated';
import { StudentRow } from '@/components/student/StudentRow';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useStudentsQuery } from '@/hooks/teaching/useStudents';
import { useNow } from '@/hooks/ui/useNow';

const GROUPS: StudentGroup[] = ['current', 'former'];

export function StudentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [selectedGroup, setSelectedGroup] = useState<StudentGroup>('current');
  const studentsQuery = useStudentsQuery(selectedGroup);

  return (
    <Screen>
      <Header title={t('students.list.title')} />
      <Row role="radiogroup" gap="sm" isWrapping style={styles.groups}>
        {GROUPS.map((group) => (
          <Chip
            key={group}
            role="radio"
            label={t(`students.list.${group}.name`)}
            isSelected={group === selectedGroup}
            onPress={() => setSelectedGroup(group)}
          />
        ))}
      </Row>
      <PagedList
        key={selectedGroup}
        query={studentsQuery}
        renderItem={(student) => <StudentRow student={student} now={now} />}
        emptyState={
          <EmptyState
            artwork="wavingHand"
            title={t('students.list.emptyTitle')}
            message={t(`students.list.${selectedGroup}.emptyMessage`)}
            action={{
              label: t('teacher.invitation.title'),
              onPress: () => navigation.navigate('Invitation'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
