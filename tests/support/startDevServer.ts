import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface DevServer {
  url: string;
  stopServer(): Promise<void>;
}

/** Starts the real API with its stand-ins, on a free port and a database of its own. */
export async function startDevServer(entryModule = 'dev'): Promise<DevServer> {
  const command = [
    '-C',
    'server',
    'run',
    'python',
    '-m',
    entryModule,
    '--port=0',
    '--temporary-database',
  ];
  const server = spawn('poetry', command, {
    env: { ...process.env, AUTH_ADDRESS_LIMIT: '100000/minute', MODEL_BASE_URL: undefined },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let errorOutput = '';
  server.stderr.on('data', (chunk) => (errorOutput += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    server.on('error', reject);
    server.on('close', (code) =>
      reject(new Error(`The API exited with code ${code}: ${errorOutput}`)),
    );
    createInterface(server.stdout).on('line', (line) => {
      const url = /^API listening on (\S+)/.exec(line)?.[1];
      if (url) {
        resolve(url);
      }
    });
  });

  return {
    url,
    async stopServer() {
      if (server.kill()) {
        await once(server, 'exit');
      }
    },
  };
}
