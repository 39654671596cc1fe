import { htmlOutput, workbookOutput } from '@loquat/domain/common/endpoint';
import { Router } from 'express';
import { sql } from 'kysely';
import type { Dependencies } from '../shared/context';
import { DomainError } from '../shared/errors';
import { createAccessControl } from './accessControl';
import { BODY_PARSERS } from './bodyParsers';
import { executeRoute } from './executeRoute';
import { ROUTES } from './index';

export function createApiRouter(dependencies: Dependencies): Router {
  const router = Router();
  const getAccessMiddlewares = createAccessControl(dependencies);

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
    const { method, path, access, output, bodyType = 'json' } = route.endpoint;
    router[method](
      path,
      ...getAccessMiddlewares(access),
      BODY_PARSERS[bodyType],
      async (request, response) => {
        const data = await executeRoute(route, dependencies, request, response);
        if (output === htmlOutput) response.type('html').send(data);
        else if (output === workbookOutput) response.type('xlsx').send(data);
        else response.json({ success: true, data });
      },
    );
  }

  router.use(() => {
    throw new DomainError('NOT_FOUND');
  });
  return router;
}
