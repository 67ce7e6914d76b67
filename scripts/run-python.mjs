// Runs `python -m ARGUMENTS` in server/, with the interpreter of the server's virtual environment.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const serverDirectory = path.join(import.meta.dirname, '..', 'server');
const interpreter = process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python';
const interpreterPath = path.join(serverDirectory, '.venv', interpreter);

if (!existsSync(interpreterPath)) {
  console.error(
    'server/.venv is missing. Run: python3 -m venv server/.venv && ' +
      'server/.venv/bin/pip install --retries 1 -r server/requirements-dev.lock',
  );
  process.exit(1);
}

const { status } = spawnSync(interpreterPath, ['-m', ...process.argv.slice(2)], {
  cwd: serverDirectory,
  stdio: 'inherit',
});
process.exit(status ?? 1);
