export type AuthRoutes = {
  AiConsent: undefined;
  Reauthentication: undefined;
};
