import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

/** Differs from the port of `npm run dev`, so that both servers can run at once. */
const PORT = 8181;
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

interface PreviewServer {
  url: string;
  stop(): void;
}

async function waitUntilListening(url: string, serverProcess: ChildProcess): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline && serverProcess.exitCode === null) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await delay(POLL_INTERVAL_MS);
  }
  serverProcess.kill();
  throw new Error(`Preview server did not start at ${url} (exit code ${serverProcess.exitCode})`);
}

/** Starts the browser preview, or reuses the one that `PREVIEW_URL` names. */
export async function startPreviewServer(expoArguments: string[] = []): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, stop: () => {} };
  }
  const serverProcess = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--web',
      '--localhost',
      `--port=${PORT}`,
      ...expoArguments,
    ],
    {
      cwd: path.resolve(__dirname, '../..'),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
        CI: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const url = `http://localhost:${PORT}`;
  await waitUntilListening(url, serverProcess);
  return { url, stop: () => serverProcess.kill() };
}
