import { type ReactElement, useState } from 'react';

import type { IdentifierKind, StaffUserDetail } from '@/api/generated';
import { IdentifierRows } from '@/components/account/IdentifierRows';

import { IdentifierReplacementSheet } from './IdentifierReplacementSheet';

export function AccountIdentifiers({ user }: { user: StaffUserDetail }): ReactElement {
  const [selectedKind, setSelectedKind] = useState<IdentifierKind | null>(null);
  const canReplace = user.role !== 'admin' && user.deletedAt === null;
  return (
    <>
      <IdentifierRows user={user} onSelect={canReplace ? setSelectedKind : undefined} />
      {selectedKind && (
        <IdentifierReplacementSheet
          user={user}
          kind={selectedKind}
          onClose={() => setSelectedKind(null)}
        />
      )}
    </>
  );
}
