import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '@/contexts/DatabaseContext';
import { getUserSettings, updateUserSettings, type UserSettings } from '@/storage/userRepository';

import { useDatabaseQuery } from './databaseQueries';

const USER_SETTINGS_KEY = ['userSettings'];

export function useUserSettingsQuery(): UseQueryResult<UserSettings> {
  return useDatabaseQuery(USER_SETTINGS_KEY, getUserSettings);
}

export function useUpdateUserSettingsMutation(): UseMutationResult<
  void,
  Error,
  Partial<UserSettings>
> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) =>
      database.runTransaction((transaction) => updateUserSettings(transaction, changes)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: USER_SETTINGS_KEY }),
  });
}
