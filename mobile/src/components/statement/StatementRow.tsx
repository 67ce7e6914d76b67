import type { ReactElement } from 'react';

import { Chevron } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { AmountRow } from '@/components/wallet/AmountRow';
import type { DocumentLine } from '@/utils/printedDocuments';

interface StatementRowProps {
  line: DocumentLine;
  onPress: () => void;
}

export function StatementRow({ line, onPress }: StatementRowProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <AmountRow title={line.label} amount={line.value} trailing={<Chevron />}>
        <Text variant="caption" color="textSecondary">
          {line.detail}
        </Text>
      </AmountRow>
    </Touchable>
  );
}
