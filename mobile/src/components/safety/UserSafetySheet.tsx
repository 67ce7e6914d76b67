import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useBlockUserMutation, useUnblockUserMutation } from '@/hooks/safety/useBlocks';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { requestConfirmation } from '@/store/confirmation';
import { showSnackbar } from '@/store/snackbar';

import { BookedLessons } from './BookedLessons';
import { ReportSheet } from './ReportSheet';

interface UserSafetySheetProps extends PropsWithChildren {
  user: UserSummary;
  isBlocked: boolean;
  onClose: () => void;
}

/** `children` are further rows, above the sheet's own. */
export function UserSafetySheet({
  user,
  isBlocked,
  onClose,
  children,
}: UserSafetySheetProps): ReactElement {
  const { t } = useTranslation();
  const { getDisplayName, getFirstName } = useFormatters();
  const [isReporting, setIsReporting] = useState(false);
  const blockMutation = useBlockUserMutation();
  const unblockMutation = useUnblockUserMutation();
  const name = getFirstName(user);
  const hasBlock = isBlocked || blockMutation.isSuccess;

  function handleBlock(): void {
    requestConfirmation({
      title: t('safety.user.blockTitle', { name }),
      message: t('safety.user.blockMessage'),
      confirmLabel: t('safety.user.blockConfirm'),
      isDestructive: true,
      onConfirm: () => blockMutation.mutate(user.id),
    });
  }

  function handleUnblock(): void {
    unblockMutation.mutate(user.id, {
      onSuccess() {
        onClose();
        showSnackbar(t('safety.blockedUsers.unblocked', { name }));
      },
    });
  }

  if (isReporting) return <ReportSheet targetKind="user" targetId={user.id} onClose={onClose} />;
  return (
    <Sheet
      title={hasBlock ? t('safety.user.blocked', { name }) : getDisplayName(user)}
      onClose={onClose}
    >
      {children}
      <ListRow
        icon="flag-outline"
        title={t('safety.user.report', { name })}
        requiresNetwork
        onPress={() => setIsReporting(true)}
      />
      {hasBlock ? (
        <ListRow
          icon="lock-open-outline"
          title={t('safety.blockedUsers.unblockLabel', { name })}
          requiresNetwork
          hasChevron={false}
          onPress={handleUnblock}
        />
      ) : (
        <ListRow
          icon="ban-outline"
          title={t('safety.user.block', { name })}
          isDestructive
          requiresNetwork
          onPress={handleBlock}
        />
      )}
      {hasBlock && <BookedLessons otherUserId={user.id} />}
    </Sheet>
  );
}
