import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Party } from '@/api/generated';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';

interface BookingRoleChipsProps {
  selectedRole: Party;
  onSelect: (role: Party) => void;
}

const BOOKING_ROLES: Party[] = ['teacher', 'learner'];

export function BookingRoleChips({ selectedRole, onSelect }: BookingRoleChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('admin.user.bookings')} gap="sm" isWrapping>
      {BOOKING_ROLES.map((role) => (
        <Chip
          key={role}
          role="radio"
          label={t(`admin.user.bookingRoles.${role}`)}
          isSelected={role === selectedRole}
          requiresNetwork
          onPress={() => onSelect(role)}
        />
      ))}
    </Row>
  );
}
