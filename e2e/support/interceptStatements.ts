import type { Page } from '@playwright/test';

/** `block` leaves the statement pending forever. */
type Fault = 'diskFull' | 'damagedFile' | 'block';

/**
 * Call it before the app opens. The returned function applies `fault` to the next script that the
 * app passes to `execAsync` with `sqlFragment` in it.
 */
export async function interceptStatements(page: Page) {
  await page.addInitScript(() => {
    Object.defineProperty(globalThis, 'previewDependencies', {
      configurable: true,
      set(dependencies: typeof previewDependencies) {
        Object.defineProperty(globalThis, 'previewDependencies', { value: dependencies });
        const { openDatabase } = dependencies;
        dependencies.openDatabase = async (fileName) => {
          const connection = await openDatabase(fileName);
          const executeSql = connection.execAsync.bind(connection);
          connection.execAsync = (sql) => {
            const { sqlFragment, fault } = sessionStorage;
            if (!sqlFragment || !sql.includes(sqlFragment)) {
              return executeSql(sql);
            }
            sessionStorage.clear();
            if (fault === 'block') {
              return new Promise(() => undefined);
            }
            const message =
              fault === 'diskFull' ? 'database or disk is full' : 'file is not a database';
            return Promise.reject(new Error(message));
          };
          return connection;
        };
      },
    });
  });
  return (sqlFragment: string, fault: Fault) =>
    page.evaluate((entries) => void Object.assign(sessionStorage, entries), { sqlFragment, fault });
}
