export type SettingsRoutes = {
  Password: undefined;
};
