import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';

interface DecisionFooterProps {
  approveLabel: string;
  rejectLabel: string;
  /** The decision that is being sent. */
  pendingAction: 'approve' | 'reject' | null;
  isApprovalDisabled?: boolean;
  onApprove: () => void;
  onReject: () => void;
}

export function DecisionFooter({
  approveLabel,
  rejectLabel,
  pendingAction,
  isApprovalDisabled = false,
  onApprove,
  onReject,
}: DecisionFooterProps): ReactElement {
  return (
    <Footer>
      <ButtonRow>
        <Button
          variant="danger"
          label={rejectLabel}
          requiresNetwork
          disabled={pendingAction === 'approve'}
          isLoading={pendingAction === 'reject'}
          onPress={onReject}
        />
        <Button
          label={approveLabel}
          requiresNetwork
          disabled={isApprovalDisabled || pendingAction === 'reject'}
          isLoading={pendingAction === 'approve'}
          onPress={onApprove}
        />
      </ButtonRow>
    </Footer>
  );
}
