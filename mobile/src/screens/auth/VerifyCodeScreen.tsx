import type { ReactElement } from 'react';

import { CodeForm } from '@/components/auth/CodeForm';
import { Screen } from '@/components/ui/Screen';
import { useVerifyCodeMutation } from '@/hooks/account/useAuth';
import type { ScreenProps } from '@/navigation/types';

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactElement {
  const verifyMutation = useVerifyCodeMutation(route.params.identifier);
  return (
    <Screen>
      <CodeForm codeRequest={route.params} verifyMutation={verifyMutation} />
    </Screen>
  );
}
