import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/ui/Avatar';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { startSession } from '@/store/session';

import { navigationRef } from '../navigationRef';
import { createTestSession, listTestLogins, type TestLogin } from './devApi';

const ROLE_LABELS = { learner: 'Learner', teacher: 'Teacher', admin: 'Staff' };
const AVATAR_SIZE = 24;

function fillSignInForm(identifier: string): void {
  navigationRef.reset({ routes: [{ name: 'SignIn', params: { identifier } }] });
}

function TestLoginButton({ login }: { login: TestLogin }): ReactElement {
  const styles = useStyles();
  const loginMutation = useMutation({
    mutationFn: async () => startSession(await createTestSession(login.identifier)),
  });
  return (
    <Touchable
      aria-label={`${ROLE_LABELS[login.role]}: ${login.name}`}
      disabled={loginMutation.isPending}
      onPress={() =>
        login.requiresCode ? fillSignInForm(login.identifier) : loginMutation.mutate()
      }
      style={styles.button}
    >
      {loginMutation.isPending ? (
        <ActivityIndicator aria-hidden size={AVATAR_SIZE} />
      ) : (
        <Avatar user={login} size={AVATAR_SIZE} />
      )}
      <Text variant="captionStrong">{ROLE_LABELS[login.role]}</Text>
    </Touchable>
  );
}

/** Offers the seeded accounts. It sits below the screen, so it covers nothing. */
export function TestLoginBar(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { data: logins } = useQuery({ queryKey: ['testLogins'], queryFn: listTestLogins });

  if (!logins?.length) return null;
  return (
    <Column gap="sm" style={[styles.bar, { paddingBottom: insets.bottom + SPACING.md }]}>
      <SectionLabel text="Test logins" />
      <Row gap="sm" isWrapping>
        {logins.map((login) => (
          <TestLoginButton key={login.identifier} login={login} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
}));
