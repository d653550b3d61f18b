/** Starts the API, Metro and the browser preview. Arguments, such as --empty, go to the API. */
import concurrently from 'concurrently';

import './check-prerequisites.mjs';

console.log(
  `Preview: http://127.0.0.1:${process.env.PREVIEW_PORT ?? 5173}/panel.html`,
);
console.log(`Metro:   http://127.0.0.1:${process.env.RCT_METRO_PORT ?? 8081}`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: [
        'poetry -C server run python -m dev',
        ...process.argv.slice(2),
      ].join(' '),
    },
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: 'vite -c dev/vite.config.mts -l warn' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

result.catch(() => {
  process.exitCode = 1;
});
