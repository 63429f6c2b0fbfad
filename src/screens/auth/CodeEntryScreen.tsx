import type { ReactNode } from 'react';

import { CodeEntry } from '@/features/auth/code/CodeEntry';
import { useSignIn } from '@/features/auth/useSignIn';
import type { SignedOutRouteProps } from '@/navigation/routes/signedOut';

export function CodeEntryScreen({
  navigation,
  route,
}: SignedOutRouteProps<'CodeEntry'>): ReactNode {
  const { email, newPassword } = route.params;
  const signIn = useSignIn();
  return (
    <CodeEntry
      email={email}
      onSubmit={(code) => signIn({ email, code, newPassword })}
      onBack={navigation.goBack}
    />
  );
}
