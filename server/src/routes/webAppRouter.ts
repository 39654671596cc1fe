import path from 'node:path';
import express, { Router } from 'express';

/** Serves the exported single-page app. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  // File names in these directories contain a content hash.
  for (const directory of ['/_expo', '/assets']) {
    const options = { immutable: true, maxAge: '1y', fallthrough: false };
    router.use(directory, express.static(path.join(webDirectory, directory), options));
  }
  router.use(express.static(webDirectory));
  router.get('/{*path}', (_request, response) => {
    response.sendFile('index.html', { root: webDirectory });
  });
  return router;
}
