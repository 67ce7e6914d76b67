import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StudentDetail } from '@/api/generated';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useNow } from '@/hooks/ui/useNow';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { getBangkokDate } from '@/utils/dates';
import { getAttendee } from '@/utils/students';

import { OpenChatButton } from './OpenChatButton';

function Statistic({ value, caption }: { value: string; caption: string }): ReactElement {
  return (
    <Column accessible>
      <Text variant="heading" isCentered>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {caption}
      </Text>
    </Column>
  );
}

export function StudentSummary({ student }: { student: StudentDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatLearners, formatNumber, getDisplayName, joinDetails } = useFormatters();
  const styles = useStyles();
  const now = useNow();
  const { learner, learnerProfiles, subjects } = student;
  const [profile] = learnerProfiles;

  return (
    <Column gap="lg" style={styles.summary}>
      <AdaptiveRow
        leading={<Avatar user={getAttendee(student)} size={64} />}
        trailing={student.isReachable && <OpenChatButton learner={learner} />}
      >
        <Text variant="title">
          {formatLearners(learnerProfiles, now) || getDisplayName(learner)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            ...subjects.map((subject) => t(`common.subjects.${subject}`)),
            profile && t(`learners.levels.${profile.level}`),
            profile && t('students.bookedBy', { name: getDisplayName(learner) }),
          )}
        </Text>
      </AdaptiveRow>
      <Row gap="md" isWrapping style={styles.statistics}>
        <Statistic value={formatNumber(student.taughtCount)} caption={t('students.taught')} />
        <Statistic value={formatNumber(student.bookedCount)} caption={t('students.booked')} />
        <Statistic
          value={formatDate(getBangkokDate(student.firstLessonAt), 'shortMonthYear')}
          caption={t('students.firstLesson')}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { paddingBottom: SPACING.lg, borderBottomWidth: 1, borderBottomColor: colors.divider },
  statistics: { justifyContent: 'space-around' },
}));
