import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';

import sirv from 'sirv';

/** Serves the browser build on this machine only. Port 0 takes a free one. */
export async function serveBuild(port = 0, folder = 'dist') {
  const server = createServer(sirv(folder, { single: true, dev: true }));
  await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const { url } = await serveBuild(Number(process.argv[2] ?? 0));
  console.log(`Serving dist/ at ${url}`);
}
