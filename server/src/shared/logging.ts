import { pino, type DestinationStream, type Logger } from 'pino';

/** Omits `message` and `detail`: drivers and parsers quote patient data in them. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stack: error.stack?.replace(error.message, ''),
  };
}

/** Log errors under the key `error`, which is serialized without personal data. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { error: serializeError } },
    destination,
  );
}
