import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Artwork } from '@/components/ui/Artwork';
import { RadioRow } from '@/components/ui/RadioRow';
import { SectionHeader } from '@/components/ui/SectionLabel';
import { Column } from '@/components/ui/Stack';
import type { ArtworkName } from '@/constants/artwork';

export type SignUpRole = 'learner' | 'teacher';

interface RolePickerProps {
  selectedRole: SignUpRole;
  onSelect: (role: SignUpRole) => void;
}

const ROLE_OPTIONS: { role: SignUpRole; artwork: ArtworkName }[] = [
  { role: 'learner', artwork: 'guitar' },
  { role: 'teacher', artwork: 'saxophone' },
];

export function RolePicker({ selectedRole, onSelect }: RolePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={t('auth.signUp.roleTitle')}>
      <SectionHeader title={t('auth.signUp.roleTitle')} />
      {ROLE_OPTIONS.map(({ role, artwork }) => (
        <RadioRow
          key={role}
          title={t(`auth.signUp.${role}.title`)}
          subtitle={t(`auth.signUp.${role}.subtitle`)}
          leading={<Artwork name={artwork} size={40} />}
          isSelected={role === selectedRole}
          onSelect={() => onSelect(role)}
        />
      ))}
    </Column>
  );
}
