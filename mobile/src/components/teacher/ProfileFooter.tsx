import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { TeacherListItem } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { BUTTON_HEIGHT, SPACING } from '@/constants/theme';
import { useOpenConversation } from '@/hooks/chat/useConversations';
import { useShortSlotText } from '@/hooks/search/useNextSlotText';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useIsWindowShort } from '@/hooks/ui/useIsWindowShort';
import type { LessonChoice } from '@/navigation/types';
import { resolveLessonChoice } from '@/utils/teachers';

import { HourlyPrice } from './HourlyPrice';

interface ProfileFooterProps {
  teacher: TeacherListItem;
  choice: LessonChoice;
  isBlocked: boolean;
}

// In points at the default text size. A longer caption wraps, and the buttons stay beside it.
const MIN_PRICE_WIDTH = 116;

export function ProfileFooter({ teacher, choice, isBlocked }: ProfileFooterProps): ReactElement {
  const { t } = useTranslation();
  const { getFirstName, joinDetails } = useFormatters();
  const navigation = useNavigation();
  const { openConversation, isOpening } = useOpenConversation();
  const { subject, pricePerHourSatang, startAt } = resolveLessonChoice(teacher, choice);
  const slotText = useShortSlotText(startAt);
  const isCompact = useIsWindowShort();
  const { fontScale } = useWindowDimensions();
  return (
    <Footer>
      <Row gap="sm" isWrapping>
        <Column style={[styles.price, { flexBasis: MIN_PRICE_WIDTH * fontScale }]}>
          <HourlyPrice amountSatang={pricePerHourSatang} />
          {!isCompact && (
            <Text variant="caption" color="textSecondary">
              {joinDetails(subject && t(`common.subjects.${subject}`), slotText)}
            </Text>
          )}
        </Column>
        <Row gap="sm" style={styles.growing}>
          <IconButton
            variant="outlined"
            icon="chatbubble-outline"
            label={t('teacher.profile.message', { name: getFirstName(teacher) })}
            disabled={isBlocked || isOpening}
            onPress={() => openConversation(teacher.id)}
            style={styles.messageButton}
          />
          <Button
            label={t('teacher.profile.request')}
            requiresNetwork
            disabled={isBlocked}
            onPress={() =>
              navigation.navigate('BookingRequest', { teacherId: teacher.id, subject, startAt })
            }
            style={[styles.growing, styles.requestButton]}
          />
        </Row>
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  // Takes nearly all the free width of a line that it shares with the buttons.
  price: { flexGrow: 10, flexShrink: 1 },
  growing: { flexGrow: 1, flexShrink: 1 },
  // Keeps the footer on one line of a 360-point phone.
  requestButton: { paddingHorizontal: SPACING.md },
  messageButton: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT },
});
