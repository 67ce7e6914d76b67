import { flushRevocations } from '@/api/revocations';
import { Button } from '@/components/ui/Button';
import { listRequests, mockApi } from '@test/mockApi';
import { renderScreen } from '@test/renderScreen';
import { pressButton } from '@test/userActions';

import { useSignOutMutation } from './useAuth';

function SignOutButton() {
  const signOutMutation = useSignOutMutation();
  return <Button label="Sign out" onPress={() => signOutMutation.mutate()} />;
}

it("queues the revocation of the session's token at sign-out", async () => {
  mockApi.onPost('/auth/sign-out').reply(204);
  await renderScreen(SignOutButton);

  await pressButton('Sign out');
  await flushRevocations();

  expect(listRequests('post', '/auth/sign-out')).toMatchObject([
    { headers: { Authorization: 'Bearer test-token' } },
  ]);
});
