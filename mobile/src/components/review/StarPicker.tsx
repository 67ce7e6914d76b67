import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { STAR_COUNTS } from './Stars';

interface StarPickerProps {
  /** 0 until the user chooses. */
  value: number;
  error?: string;
  onChange: (stars: number) => void;
}

export function StarPicker({ value, error, onChange }: StarPickerProps): ReactElement {
  const { t } = useTranslation();
  const selectedCount = STAR_COUNTS.find((count) => count === value);
  const caption = selectedCount ? t(`review.starNames.${selectedCount}`) : t('review.starsHint');
  useAnnouncement(error);

  function handleSelect(count: number): void {
    void selectionAsync();
    onChange(count);
  }

  return (
    <Column style={styles.picker}>
      <Row role="radiogroup" aria-label={t('review.rating')}>
        {STAR_COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('review.stars', { count })}
            aria-checked={count === value}
            onPress={() => handleSelect(count)}
            style={styles.star}
          >
            {count <= value ? (
              <Icon name="star" size={42} color="star" />
            ) : (
              <Icon name="star-outline" size={42} color="outline" />
            )}
          </Touchable>
        ))}
      </Row>
      <Text color={error ? 'error' : 'textSecondary'} isCentered>
        {error ?? caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
  star: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center' },
});
