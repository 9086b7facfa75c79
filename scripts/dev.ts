// Starts the dev API server, then Metro for dev/, and stops both when either ends.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

const READINESS_POLL_INTERVAL_MS = 250;

const apiPort = process.env.PORT ?? '8080';
const appPort = process.env.APP_PORT ?? '8081';

function startServer() {
  // `go run` forwards no signal, so it leads a process group that is signalled as a whole.
  const child = spawn('go', ['-C', 'server', 'run', './dev', ...process.argv.slice(2)], {
    detached: true,
    env: { ...process.env, PORT: apiPort },
    stdio: ['ignore', 'inherit', 'pipe'],
  });
  child.on('error', (error) => {
    console.error(`Cannot run go (${error.message}). Install Go from https://go.dev/dl/.`);
    process.exit(1);
  });

  const server = { child, lastLine: '' };
  createInterface({ input: child.stderr }).on('line', (line) => {
    // `go run` appends "exit status N" to the server's own explanation.
    if (/^exit status \d+$/.test(line)) return;
    server.lastLine = line;
    console.error(line);
  });
  return server;
}

function startMetro(): ChildProcess {
  return spawn('expo', ['start', 'dev', '--port', appPort], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: apiPort },
    stdio: 'inherit',
  });
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

function stopServer(child: ChildProcess): void {
  if (child.pid !== undefined && isRunning(child)) process.kill(-child.pid, 'SIGINT');
}

async function waitUntilServerIsReady(child: ChildProcess): Promise<void> {
  while (isRunning(child)) {
    const response = await fetch(`http://localhost:${apiPort}/readyz`).catch(() => null);
    if (response?.ok) return;
    await delay(READINESS_POLL_INTERVAL_MS);
  }
}

function printAddresses(): void {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  const phoneAddress = lanAddress ? `exp://${lanAddress}:${appPort}` : 'connect this computer to a network';
  console.log(`
Weighpoint
  Phone    ${phoneAddress} (Expo Go, on the same Wi-Fi)
  Browser  http://localhost:${appPort}
  API      http://localhost:${apiPort}
Press Ctrl-C to stop.
`);
}

async function main(): Promise<void> {
  const server = startServer();
  const serverClosed = once(server.child, 'close');

  const shutdown = new AbortController();
  shutdown.signal.addEventListener('abort', () => {
    stopServer(server.child);
  });
  const requestShutdown = () => {
    shutdown.abort();
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, requestShutdown);

  await waitUntilServerIsReady(server.child);
  if (!isRunning(server.child)) {
    await serverClosed;
    process.exitCode = shutdown.signal.aborted ? 0 : 1;
    return;
  }

  printAddresses();
  const metro = startMetro();
  // Metro reads Ctrl-C as a key press, so its exit is the only sign of it.
  const metroClosed = once(metro, 'close').then(requestShutdown);

  await serverClosed;
  const hasServerFailed = !shutdown.signal.aborted;
  const hasMetroFailed = Boolean(metro.exitCode);
  metro.kill();
  await metroClosed;

  // Repeated because Metro prints while it stops.
  if (hasServerFailed) console.error(server.lastLine);
  process.exitCode = hasServerFailed || hasMetroFailed ? 1 : 0;
}

void main();
