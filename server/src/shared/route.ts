import type { Endpoint, EndpointOutput, ParsedInput } from '@loquat/domain/common/endpoint';
import { z } from 'zod';
import type { PublicContext, StaffContext, UserContext } from './context';

type HandlerContext<E extends Endpoint> = E['access'] extends 'public'
  ? PublicContext
  : E['access'] extends 'user'
    ? PublicContext & UserContext
    : PublicContext & StaffContext;

export interface Route {
  endpoint: Endpoint;
  /** The endpoint's input schema, compiled. */
  inputSchema: z.ZodType;
  handle: (context: PublicContext, input: unknown) => unknown;
}

type HandlerResult<E extends Endpoint> = EndpointOutput<E> | undefined;

/**
 * Binds an endpoint to the function whose context, input and output match it.
 * A result of `undefined`, as from a query that matched no row, answers 404.
 */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handle: (
    context: HandlerContext<NoInfer<E>>,
    input: ParsedInput<NoInfer<E>>,
  ) => HandlerResult<NoInfer<E>> | Promise<HandlerResult<NoInfer<E>>>,
): Route {
  return { endpoint, inputSchema: z.compile(endpoint.input), handle: handle as Route['handle'] };
}
