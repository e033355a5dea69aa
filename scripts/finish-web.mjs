// Completes Expo's browser export in dist/, so that it starts sooner and opens without its server.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { sep } from 'node:path';

import { generateSW } from 'workbox-build';

const PAGE = 'dist/index.html';

const paths = readdirSync('dist', { recursive: true }).map((path) => path.replaceAll(sep, '/'));
const preload = (pattern, attributes) =>
  paths
    .filter((path) => pattern.test(path))
    .map((path) => `<link rel="preload" href="/${path}" ${attributes} />`);

const additions = [
  ...preload(/\/app-\w+\.js$/, 'as="script"'),
  ...preload(/\.ttf$/, 'as="font" crossorigin'),
  // The app works without it, and registering fails whenever the server is out of reach.
  `<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(console.warn))</script>`,
];
// After the first script, which starts the database and so must not queue behind these.
writeFileSync(
  PAGE,
  readFileSync(PAGE, 'utf8').replace('</body>', `${additions.join('\n')}</body>`),
);

const { warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['*.*', '_expo/static/js/web/*.js', 'assets/**/*.*'],
  // The default would leave out the fonts and SQLite, which Expo files under assets/node_modules.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10e6,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  navigateFallback: 'index.html',
  // Otherwise a new build would wait until every tab had closed, however often one was reloaded.
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: 'dist/sw.js',
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
