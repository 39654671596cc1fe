import type { Endpoint, EndpointOutput, ParsedInput } from '@loquat/domain/common/endpoint';
import type { PublicContext, StaffContext, UserContext } from './context';

type HandlerContext<E extends Endpoint> = E['access'] extends 'public'
  ? PublicContext
  : E['access'] extends 'user'
    ? PublicContext & UserContext
    : PublicContext & StaffContext;

export interface Route {
  endpoint: Endpoint;
  handle: (context: PublicContext, input: unknown) => unknown;
}

/** Binds an endpoint to the service function whose context, input and output match it. */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handle: (
    context: HandlerContext<NoInfer<E>>,
    input: ParsedInput<NoInfer<E>>,
  ) => EndpointOutput<NoInfer<E>> | Promise<EndpointOutput<NoInfer<E>>>,
): Route {
  return { endpoint, handle: handle as Route['handle'] };
}
