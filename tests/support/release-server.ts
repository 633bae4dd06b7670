import { execFile, execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

export function runAdminCommand(testServer, args) {
  return promisify(execFile)(process.execPath, ['server/dist/admin.js', ...args], {
    env: { ...process.env, ...testServer.environment },
  });
}

/** Runs a server that logs its port, as the release does, in a process of its own. */
export async function spawnServer(environment, entry = ['server/dist/index.js']) {
  const child = spawn(process.execPath, entry, {
    env: { ...process.env, ...environment, NODE_ENV: 'production', LOG_LEVEL: 'info' },
  });
  const exited = once(child, 'exit');
  // A benchmark that throws would otherwise leave its servers running.
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  child.once('exit', () => process.off('exit', killChild));
  const output = [];
  const port = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        output.push(line);
        if (line.includes('"port"')) resolve(JSON.parse(line).port);
      });
    }
    exited.then(() => reject(new Error(output.join('\n'))));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    output,
    megabytes: () => Math.round(Number(execSync(`ps -o rss= -p ${child.pid}`)) / 1024),
    /** Resolves with the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
