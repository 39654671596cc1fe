import { LANGUAGES, type Language } from '@loquat/domain/common/language';
import { ERRORS, getErrorText } from '@loquat/domain/errors';
import { bookingRequestInput } from '@loquat/domain/storefront/storefront.api';
import express, { Router, type ErrorRequestHandler, type Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import { runInTransaction } from '../../db/transaction';
import type { Dependencies } from '../../shared/context';
import { DomainError, parseInput } from '../../shared/errors';
import { prepareErrorResponse } from '../../shared/middlewares/respondWithError';
import { createPublicContext } from '../../shared/publicContext';
import { consumeRateLimits } from '../../shared/rateLimits';
import { markAppointmentCancelled } from '../appointments/appointment.service';
import { PUBLIC_TEXTS } from './locales';
import { requestAppointment } from './onlineBooking.service';
import {
  resolveChannelLink,
  resolveStatusLink,
  resolveStorefrontLink,
} from './publicAccess.service';
import {
  renderBookingPage,
  renderErrorPage,
  renderStatusPage,
  type BookingPageState,
} from './publicPage.service';

const MAX_HOURLY_REQUESTS_PER_IP = 20;
const BOOKING_PAGES = { '/c/:key': resolveStorefrontLink, '/book/:key': resolveChannelLink };

function getLanguage(request: Request): Language {
  const preferred = request.query.lang ?? request.acceptsLanguages('zh', 'en');
  return LANGUAGES.find((language) => language === preferred) ?? 'zh';
}

/** The pages that patients open. They are plain HTML forms and need no JavaScript. */
export function createPublicPageRouter(dependencies: Dependencies): Router {
  const router = Router();
  const parseForm = express.urlencoded({ limit: '20kb' });
  const getContext = (request: Request) => createPublicContext(dependencies, request);

  for (const [path, resolveLink] of Object.entries(BOOKING_PAGES)) {
    router.get(path, async (request, response) => {
      const { context, profile } = await resolveLink(getContext(request), request.params.key);
      const form = request.query as BookingPageState['form'];
      response.send(
        await renderBookingPage(context, { language: getLanguage(request), profile, form }),
      );
    });

    router.post(path, parseForm, async (request, response) => {
      const { context, profile, source } = await resolveLink(
        getContext(request),
        request.params.key,
      );
      const language = getLanguage(request);
      const form = request.body as BookingPageState['form'];
      const ipLimit = {
        key: `booking-ip:${ipKeyGenerator(request.ip ?? '')}`,
        maxCount: MAX_HOURLY_REQUESTS_PER_IP,
        windowSeconds: 3600,
      };
      try {
        const input = parseInput(bookingRequestInput, form);
        const { statusToken } = await runInTransaction(context, async (transaction) => {
          await consumeRateLimits(transaction, [ipLimit]);
          return requestAppointment(transaction, { ...input, source });
        });
        response.redirect(303, `/booking/${statusToken}?lang=${language}`);
      } catch (cause) {
        if (!(cause instanceof DomainError)) throw cause;
        const error = getErrorText(cause.code, cause.details)[language];
        const page = await renderBookingPage(context, { language, profile, form, error });
        response.status(ERRORS[cause.code].status).send(page);
      }
    });
  }

  router.get('/booking/:key', async (request, response) => {
    const { context, appointment } = await resolveStatusLink(
      getContext(request),
      request.params.key,
    );
    response.setHeader('Cache-Control', 'no-store');
    response.send(await renderStatusPage(context, appointment, getLanguage(request)));
  });

  router.post('/booking/:key', async (request, response) => {
    const { context, appointment } = await resolveStatusLink(
      getContext(request),
      request.params.key,
    );
    await runInTransaction(context, (transaction) =>
      markAppointmentCancelled(transaction, appointment),
    );
    response.redirect(303, request.originalUrl);
  });

  const respondWithErrorPage: ErrorRequestHandler = (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, details } = prepareErrorResponse(error, response, dependencies.logger);
    const language = getLanguage(request);
    const text = code === 'NOT_FOUND' ? PUBLIC_TEXTS.notFound : getErrorText(code, details);
    response.send(renderErrorPage(text[language], language));
  };
  return router.use(respondWithErrorPage);
}
