import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

import { expect } from '@playwright/test';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');
const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/preview/dist');
const PYTHON_PATH = process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python';
const STARTUP_POLL_INTERVAL_MS = 250;
const STARTUP_TIMEOUT_MS = 150_000;

// A Friday. The following Monday, 1 March, is three days ahead.
const START_TIME = '2027-02-26T09:00:00+07:00';

/** The real API, on a port and a database of its own. */
export class TestServer {
  constructor(port) {
    this.port = port;
    this.url = `http://127.0.0.1:${port}`;
  }

  async startProcess() {
    const options = ['--port', this.port, '--preview-directory', PREVIEW_DIRECTORY];
    this.process = spawn(
      path.join(SERVER_DIRECTORY, PYTHON_PATH),
      ['-m', 'tests.e2e_server', ...options],
      { cwd: SERVER_DIRECTORY, stdio: 'inherit' },
    );
    this.exitPromise = once(this.process, 'exit');
    await expect(() => this.callApi('GET', '/health')).toPass({
      intervals: [STARTUP_POLL_INTERVAL_MS],
      timeout: STARTUP_TIMEOUT_MS,
    });
  }

  async stopProcess() {
    this.process.kill();
    await this.exitPromise;
  }

  /** Returns the response's body, and fails the test unless the request succeeds. */
  async callApi(method, route, { user, body } = {}) {
    const response = await fetch(this.url + route, {
      method,
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
        Connection: 'close',
        ...(user && { Authorization: `Bearer ${user.token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  async resetData({ seed }) {
    await this.callApi('POST', '/testing/reset', { body: { seed } });
    await this.setTime(START_TIME);
  }

  async setTime(time) {
    await this.callApi('POST', '/testing/clock', { body: { time: new Date(time) } });
    this.clockOffsetMs = new Date(time) - Date.now();
  }

  getTime() {
    return Date.now() + this.clockOffsetMs;
  }

  createUser(options) {
    return this.callApi('POST', '/testing/users', { body: { name: 'Hana', ...options } });
  }

  createAdmin() {
    return this.createUser({ name: 'Nok', role: 'admin' });
  }

  /** By default Ploy S., who teaches piano at ฿600 an hour on Mondays from 10:00 to 14:00. */
  createTeacher(options) {
    return this.callApi('POST', '/testing/teachers', { body: { ...options } });
  }

  payLatestQr(payer) {
    return this.callApi('POST', '/testing/payments/confirm', { body: { payerId: payer.id } });
  }

  getSeededUser(identifier) {
    return this.callApi('POST', '/testing/tokens', { body: { identifier } });
  }
}
