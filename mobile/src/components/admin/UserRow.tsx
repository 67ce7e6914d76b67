import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { UserSummary } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/ui/useFormatters';

interface UserRowProps extends Pick<ListRowProps, 'subtitle' | 'trailing'> {
  user: UserSummary;
}

export function UserRow({ user, ...rowProps }: UserRowProps): ReactElement {
  const { getDisplayName } = useFormatters();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar user={user} size={44} />}
      title={getDisplayName(user)}
      onPress={() => navigation.navigate('AdminUser', { userId: user.id })}
      {...rowProps}
    />
  );
}
