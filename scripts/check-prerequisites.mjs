import { spawnSync } from 'node:child_process';

function requireCommand(command, message) {
  if (spawnSync(command, { shell: true, stdio: 'ignore' }).status !== 0) {
    console.error(message);
    process.exit(1);
  }
}

requireCommand(
  'poetry --version',
  'Poetry 2 is required: https://python-poetry.org/docs/#installation',
);
requireCommand(
  'poetry -C server run python -c "import fastapi, hereabouts"',
  "The server's packages are required: run `poetry -C server install`.",
);
