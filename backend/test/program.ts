import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';

/** `entry` names one of the bundles that global-setup.ts makes. */
export function launch(args, { env, cwd, stdout = 'pipe', entry = 'fitness-booking' } = {}) {
  const child = spawn(process.execPath, [join(inject('programFolder'), `${entry}.js`), ...args], {
    cwd,
    stdio: ['pipe', stdout, 'pipe'],
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const printed = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) {
    child[stream]?.setEncoding('utf8').on('data', (text) => {
      printed[stream] += text;
    });
  }
  const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await ended;
  });
  return { child, printed, ended };
}

/** Runs `fitness-booking` to its end, as `{ code, stdout, stderr }`. */
export function runProgram(args, options) {
  return launch(args, options).ended;
}

/** Starts a server in a process of its own, which ends with the test. */
export async function startProgram(args, options) {
  const { child, printed, ended } = launch(args, options);
  const api = await new Promise((resolve, reject) => {
    child.stdout.on('data', function look() {
      const address = /^API +(\S+)/m.exec(printed.stdout)?.[1];
      if (!address) return;
      child.stdout.off('data', look);
      resolve(address);
    });
    ended.then(() => reject(new Error(printed.stderr)));
  });

  /** Answers `{ status, body, headers }`, with status 0 where the connection failed. */
  async function send(token, method, path, body, headers) {
    try {
      const answer = await fetch(api + path, {
        method,
        body: JSON.stringify(body),
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
      const text = await answer.text();
      return { status: answer.status, headers: answer.headers, body: text && JSON.parse(text) };
    } catch {
      return { status: 0, body: {} };
    }
  }

  return {
    api,
    printed,
    send,
    book: (member, session, headers) =>
      send(member.token, 'POST', '/bookings', { sessionId: session.id }, headers),
    signal: (name) => child.kill(name) && ended,
  };
}
