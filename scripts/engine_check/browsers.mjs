// Each launcher resolves to {openUrl(url), evaluate(expression), close()}.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import net from 'node:net';
import {chromium, expect} from '@playwright/test';
import which from 'which';
import {getLaunchOptions} from '../support/chromium.js';

const TIMEOUT_MS = 120000;

export async function launchChromium() {
  const browser = await chromium.launch({
    ...getLaunchOptions(),
    args: ['--allow-file-access-from-files'],
  });
  const page = await browser.newPage();
  return {
    openUrl: url => page.goto(url),
    evaluate: expression => page.evaluate(expression),
    close: () => browser.close(),
  };
}

async function findFreePort() {
  const server = net.createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
}

async function startWebKitDriver() {
  const port = await findFreePort();
  const child = spawn(
    which.sync('xvfb-run'),
    ['--auto-servernum', which.sync('WebKitWebDriver'), `--port=${port}`],
    // Its own process group, so that one signal also ends Xvfb and the browser.
    {detached: true, stdio: 'ignore'},
  );
  child.unref();
  process.once('exit', () => process.kill(-child.pid));

  async function sendCommand(method, route, body) {
    const response = await fetch(`http://127.0.0.1:${port}${route}`, {
      method,
      body: JSON.stringify(body),
    });
    const {value} = await response.json();
    if (!response.ok) {
      throw new Error(
        `${method} ${route} failed: ${value.error}: ${value.message}`,
      );
    }
    return value;
  }

  await expect(() => sendCommand('GET', '/status')).toPass({
    timeout: TIMEOUT_MS,
  });
  return sendCommand;
}

/** WebKitGTK shares its engine with the iOS WebView. */
export async function launchWebKit() {
  const sendCommand = await startWebKitDriver();
  const {sessionId} = await sendCommand('POST', '/session', {
    capabilities: {
      alwaysMatch: {
        timeouts: {script: TIMEOUT_MS},
        'webkitgtk:browserOptions': {
          args: ['--automation', '--allow-file-access-from-file-urls=true'],
        },
      },
    },
  });
  const route = `/session/${sessionId}`;
  return {
    openUrl: url => sendCommand('POST', `${route}/url`, {url}),
    evaluate: expression =>
      sendCommand('POST', `${route}/execute/sync`, {
        script: `return ${expression}`,
        args: [],
      }),
    close: () => sendCommand('DELETE', route),
  };
}
