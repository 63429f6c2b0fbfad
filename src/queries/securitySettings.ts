import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useDependencies } from '@/contexts/DependenciesContext';
import { hashPassword } from '@/storage/passwordHash';
import {
  getSecuritySettings,
  savePasswordRecord,
  type SecuritySettings,
} from '@/storage/securityRepository';

import { useDatabaseQuery } from './databaseQueries';

const SECURITY_SETTINGS_KEY = ['securitySettings'];

export function useSecuritySettingsQuery(): UseQueryResult<SecuritySettings> {
  return useDatabaseQuery(SECURITY_SETTINGS_KEY, getSecuritySettings);
}

/** For components below `LockGate`, which renders nothing until the settings have loaded. */
export function useSecuritySettings(): SecuritySettings {
  const { data } = useSecuritySettingsQuery();
  if (data === undefined) {
    throw new Error('useSecuritySettings was called outside LockGate.');
  }
  return data;
}

/** A change to the lock or the encryption. Such changes run one at a time. */
export function useSecurityMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'securitySettings' },
    mutationFn,
    onSettled: () => queryClient.invalidateQueries({ queryKey: SECURITY_SETTINGS_KEY }),
  });
}

/** Makes a password that the server has just accepted the lock's offline fallback. */
export function useStorePasswordHashMutation(): UseMutationResult<void, Error, string> {
  const database = useDatabase();
  const { crypto } = useDependencies();
  return useSecurityMutation(async (password: string) => {
    const record = await hashPassword(crypto, password);
    await database.runTransaction((transaction) => savePasswordRecord(transaction, record));
  });
}

/** Its result is whether the vacuum succeeded. */
export function useVacuumMutation(): UseMutationResult<boolean, Error, void> {
  const database = useDatabase();
  return useSecurityMutation(() => database.attemptVacuum());
}
