import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const HOST = '127.0.0.1';
const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const OUTPUT_TIMEOUT_MS = 180_000;
const MAX_OUTPUT_LENGTH = 20_000;

async function findFreePort() {
  const listener = createServer().listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** The real API, as a child process on a free loopback port and a database of its own. */
export async function createServerProcess() {
  const port = await findFreePort();
  const databaseName = `klimis_simulation_${process.pid}`;
  let child = null;
  let output = '';

  function callDatabaseFunction(name) {
    const code = `from dev.databases import ${name}; print(${name}("${databaseName}"))`;
    return execFileSync(PYTHON_PATH, ['-c', code], {
      cwd: SERVER_DIRECTORY,
      encoding: 'utf8',
    }).trim();
  }

  function appendOutput(chunk) {
    output = (output + chunk).slice(-MAX_OUTPUT_LENGTH);
  }

  /** Returns the next text that the process prints and `pattern` matches. */
  async function waitForOutput(pattern) {
    const deadline = Date.now() + OUTPUT_TIMEOUT_MS;
    while (!pattern.test(output)) {
      if (child.exitCode !== null || Date.now() > deadline) {
        throw new Error(`The server did not print pattern=${pattern}. Output:\n${output}`);
      }
      await sleep(20);
    }
    const [text] = output.match(pattern);
    output = '';
    return text;
  }

  const databaseUrl = callDatabaseFunction('prepare_database');

  async function start() {
    if (child) return;
    const command = `-m uvicorn --factory dev.main:create_dev_app --host ${HOST} --port ${port}`;
    const env = { ...process.env, DATABASE_URL: databaseUrl };
    child = spawn(PYTHON_PATH, command.split(' '), { cwd: SERVER_DIRECTORY, env });
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    await waitForOutput(/Uvicorn running on/);
  }

  async function kill() {
    if (child?.kill('SIGKILL')) await once(child, 'close');
    child = null;
  }

  return {
    url: `http://${HOST}:${port}`,
    databaseUrl,
    start,
    kill,
    isRunning: () => child !== null,

    async readMailedCode(recipient) {
      const mail = await waitForOutput(new RegExp(`^To: ${recipient}$.*?^[A-Z]{8}$`, 'ms'));
      return mail.split('\n').at(-1);
    },

    async destroy() {
      await kill();
      callDatabaseFunction('drop_database');
    },
  };
}
