import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { freePort } from '../../../tooling/free-port';

const BUILT_COMMAND = fileURLToPath(new URL('../../../dist/cli.js', import.meta.url));

export type Environment = Record<string, string>;

/** Runs a program with only these variables, and keeps what it prints. */
export function launch(program: string, args: string[], env: Environment = {}) {
  const child = spawn(program, args, { env: { PATH: process.env.PATH, ...env } });
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => chunks.push(chunk));
  }
  const output = () => Buffer.concat(chunks).toString();
  const ended = once(child, 'close').then(([status]) => ({
    status: status as number | null,
    output: output(),
  }));
  const signal = (name: NodeJS.Signals) => {
    child.kill(name);
    return ended;
  };
  return {
    pid: child.pid ?? 0,
    output,
    ended,
    stop: () => signal('SIGTERM'),
    kill: () => signal('SIGKILL'),
    async listensOn(port: number) {
      while (!(await isListening(port))) {
        if (child.exitCode !== null) throw new Error(`${program} did not start: ${output()}`);
        await sleep(50);
      }
    },
  };
}

function isListening(port: number) {
  return new Promise<boolean>((resolve) => {
    const socket = connect(port, '127.0.0.1');
    socket.on('connect', () => resolve(true)).on('error', () => resolve(false));
    socket.end();
  });
}

/** Runs the built command to its end. */
export function runCommand(args: string[], env: Environment) {
  return launch(BUILT_COMMAND, args, env).ended;
}

/** Starts the built command as a server, on a free port unless PORT is given. */
export async function startProcess(env: Environment, command = 'serve', program = BUILT_COMMAND) {
  const port = Number(env.PORT ?? (await freePort()));
  const running = launch(program, [command], { ...env, PORT: String(port) });
  await running.listensOn(port);
  return { ...running, port, url: `http://127.0.0.1:${port}` };
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;
