import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { inject, onTestFinished } from 'vitest';
import { startRelay } from './relay.ts';

/** A server process that can be ended and started again, at one address. Its warnings and errors go to `log`. */
export async function startNode(settings, { stripePort, log }) {
  const front = await startRelay();
  let child;
  let exited;

  /** Fails if the process ends instead. */
  const nextMessage = () =>
    Promise.race([once(child, 'message'), exited.then(() => Promise.reject(new Error('The server has stopped')))]);

  async function start() {
    const stdio = ['ignore', 'pipe', 'inherit', 'ipc'];
    const env = { ...settings, PORT: '0', NODE_COMPILE_CACHE: `${inject('nodeFolder')}/cache` };
    child = fork(`${inject('nodeFolder')}/node.js`, [stripePort], { env, execArgv: [], stdio });
    exited = once(child, 'exit').finally(() => front.pointAt(undefined));
    createInterface(child.stdout).on('line', (line) => log.push(JSON.parse(line)));
    front.pointAt((await nextMessage())[0].url);
  }

  async function end(signal = 'SIGKILL') {
    child.kill(signal);
    return (await exited)[0];
  }

  onTestFinished(() => end());
  await start();
  return {
    url: `http://127.0.0.1:${front.port}`,
    start,
    kill: () => end(),
    /** Gives its exit code. */
    stop: () => end('SIGTERM'),
    freeze: () => child.kill('SIGSTOP'),
    thaw: () => child.kill('SIGCONT'),
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** One of the orders of `node-program.ts`. */
    async order(name, value) {
      child.send([name, value]);
      return (await nextMessage())[0].answer;
    },
  };
}
