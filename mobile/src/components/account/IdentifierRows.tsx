import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IdentifierKind, UserAccount } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { useIdentifierRules } from '@/hooks/account/useIdentifierRules';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { formatIdentifier } from '@/utils/identifiers';

interface IdentifierRowsProps {
  user: UserAccount;
  /** Without it the rows are read-only, and a missing identifier has no row. */
  onSelect?: (kind: IdentifierKind) => void;
}

const IDENTIFIER_ROWS = [
  { kind: 'phone', icon: 'call-outline' },
  { kind: 'email', icon: 'mail-outline' },
] as const;

export function IdentifierRows({ user, onSelect }: IdentifierRowsProps): ReactElement {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const { allowsPhone } = useIdentifierRules();
  return (
    <>
      {IDENTIFIER_ROWS.map(({ kind, icon }) => {
        const identifier = user[kind];
        const canAdd = onSelect && (kind === 'email' || allowsPhone);
        if (!identifier && !canAdd) return null;
        return (
          <ListRow
            key={kind}
            icon={icon}
            title={t(identifier ? `auth.signIn.${kind}` : `account.security.${kind}.add`)}
            subtitle={identifier ? isolateText(formatIdentifier(identifier)) : undefined}
            onPress={onSelect && (() => onSelect(kind))}
          />
        );
      })}
    </>
  );
}
