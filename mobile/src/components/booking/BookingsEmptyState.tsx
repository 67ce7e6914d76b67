import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingTab, Party } from '@/api/generated';
import { EmptyState } from '@/components/ui/EmptyState';
import type { ArtworkName } from '@/constants/artwork';

const TAB_ARTWORK: Record<BookingTab, ArtworkName> = {
  upcoming: 'calendar',
  past: 'musicNotes',
  cancelled: 'emptyMailbox',
};

export function BookingsEmptyState({
  party,
  tab,
}: {
  party: Party;
  tab: BookingTab;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screen = party === 'teacher' ? 'Availability' : 'Search';
  return (
    <EmptyState
      artwork={TAB_ARTWORK[tab]}
      title={t(`booking.list.emptyTitles.${tab}`)}
      message={t(`booking.list.emptyMessages.${party}.${tab}`)}
      action={{
        label: t(`booking.list.emptyActions.${party}`),
        onPress: () => navigation.navigate('Tabs', { screen }),
      }}
    />
  );
}
