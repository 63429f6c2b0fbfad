import type { prepareSignedInDevice } from '../renderApp';

export const DISK_FULL_MESSAGE = /storage is full/;

type Device = Pick<Awaited<ReturnType<typeof prepareSignedInDevice>>, 'runTransaction'>;

/** Makes each `statement` on `table` fail as on a full disk. Returns a function that ends this. */
export async function failTableWrites(
  { runTransaction }: Device,
  statement: 'INSERT' | 'UPDATE' | 'DELETE',
  table: string,
) {
  await runTransaction(({ connection }) =>
    connection.execAsync(`CREATE TRIGGER failWrite BEFORE ${statement} ON ${table}
      BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`),
  );
  return () => runTransaction(({ connection }) => connection.execAsync('DROP TRIGGER failWrite'));
}
