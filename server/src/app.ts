import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { createPublicPageRouter } from './modules/storefront/publicPage.routes';
import { createApiRouter } from './routes/apiRouter';
import { createWebAppRouter } from './routes/webAppRouter';
import type { Dependencies } from './shared/context';
import { logRequests } from './shared/middlewares/logRequests';
import { respondWithError } from './shared/middlewares/respondWithError';

export function createApp(dependencies: Dependencies): Express {
  const { logger, settings, webDirectory } = dependencies;
  const app = express();
  app.set('trust proxy', settings.TRUST_PROXY);
  app.set('etag', false);

  app.use(logRequests(logger));
  // A clinic may serve its own network over HTTP, where upgraded requests would fail.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(cors({ origin: settings.CORS_ORIGINS, maxAge: 7200 }));
  app.use(compression());

  app.use('/api', createApiRouter(dependencies));
  app.use(createPublicPageRouter(dependencies));
  if (webDirectory) app.use(createWebAppRouter(webDirectory));
  app.use(respondWithError(logger));
  return app;
}
