import type { StackScreenProps } from '@react-navigation/stack';

export type SignedOutRoutes = {
  Welcome: undefined;
  AgeGate: undefined;
  AgeRestriction: { birthYear: string };
  SignIn: undefined;
  NewPassword: { purpose: 'signUp' | 'reset'; email: string };
  /** `newPassword` exists only in memory: the navigation state is never persisted. */
  CodeEntry: { email: string; newPassword?: string };
};

export type SignedOutRouteProps<Name extends keyof SignedOutRoutes> = StackScreenProps<
  SignedOutRoutes,
  Name
>;
