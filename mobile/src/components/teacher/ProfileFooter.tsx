import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Subject, TeacherListItem } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { BUTTON_HEIGHT, SPACING } from '@/constants/theme';
import { useOpenConversation } from '@/hooks/useConversations';
import { useFormatters } from '@/hooks/useFormatters';
import { useNextSlotText } from '@/hooks/useNextSlotText';

interface ProfileFooterProps {
  teacher: TeacherListItem;
  /** The searched subject, which sets the price and which the request preselects. */
  subject: Subject | undefined;
  isBlocked: boolean;
}

export function ProfileFooter({ teacher, subject, isBlocked }: ProfileFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatBaht, getFirstName } = useFormatters();
  const navigation = useNavigation();
  const { openConversation, isOpening } = useOpenConversation();
  const nextSlotText = useNextSlotText(teacher.nextSlotAt);
  const searchedOffer = teacher.subjects.find((offer) => offer.subject === subject);
  const { pricePerHourSatang } = searchedOffer ?? teacher;
  return (
    <Footer>
      <Row gap="sm" isWrapping>
        <Column style={styles.growing}>
          <Text variant="heading">
            {t('teacher.profile.fromPrice', { price: formatBaht(pricePerHourSatang) })}
          </Text>
          {nextSlotText !== null && (
            <Text variant="caption" color="textSecondary">
              {nextSlotText}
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
              navigation.navigate('BookingRequest', { teacherId: teacher.id, subject })
            }
            style={[styles.growing, styles.requestButton]}
          />
        </Row>
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1, flexShrink: 1 },
  // Keeps the footer on one line of a 360-point phone.
  requestButton: { paddingHorizontal: SPACING.md },
  messageButton: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT },
});
