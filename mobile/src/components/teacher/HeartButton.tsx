import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { TeacherListItem } from '@/api/generated';
import { IconButton } from '@/components/ui/IconButton';
import { useToggleFavourite } from '@/hooks/search/useFavourites';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface HeartButtonProps {
  teacher: TeacherListItem;
  variant?: 'filled';
  style?: StyleProp<ViewStyle>;
}

export function HeartButton({ teacher, ...buttonProps }: HeartButtonProps): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName } = useFormatters();
  const toggleFavourite = useToggleFavourite();
  const { isFavourite } = teacher;
  const name = getDisplayName(teacher);
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'favourite' : 'textSecondary'}
      label={t(isFavourite ? 'teacher.favourites.remove' : 'teacher.favourites.add', { name })}
      requiresNetwork
      onPress={() => toggleFavourite(teacher)}
      {...buttonProps}
    />
  );
}
