import { htmlOutput } from '@loquat/domain/common/endpoint';
import express, { Router } from 'express';
import { sql } from 'kysely';
import type { Dependencies } from '../shared/context';
import { DomainError } from '../shared/errors';
import { createAccessControl } from './accessControl';
import { executeRoute } from './executeRoute';
import { ROUTES } from './index';

export function createApiRouter(dependencies: Dependencies): Router {
  const router = Router();
  const getAccessMiddlewares = createAccessControl(dependencies);
  const parseJsonBody = express.json({ limit: '1mb' });

  router.use((_request, response, next) => {
    // Records must not outlive sign-out in a shared tablet's HTTP cache.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  router.get('/health', async (_request, response) => {
    await sql`select 1`.execute(dependencies.db);
    response.json({ success: true, data: null });
  });

  for (const route of ROUTES) {
    const { method, path, access, output } = route.endpoint;
    router[method](
      path,
      ...getAccessMiddlewares(access),
      parseJsonBody,
      async (request, response) => {
        const data = await executeRoute(route, dependencies, request, response);
        if (output === htmlOutput) response.type('html').send(data);
        else response.json({ success: true, data });
      },
    );
  }

  router.use(() => {
    throw new DomainError('NOT_FOUND');
  });
  return router;
}
