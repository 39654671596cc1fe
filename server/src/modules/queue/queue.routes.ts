import { ticketApi } from '@loquat/domain/queue/ticket.api';
import { defineRoute } from '../../shared/route';
import { callNextTicket, createTicket, listTickets, skipTicket } from './ticket.service';

export const queueRoutes = [
  defineRoute(ticketApi.list, listTickets),
  defineRoute(ticketApi.create, createTicket),
  defineRoute(ticketApi.callNext, callNextTicket),
  defineRoute(ticketApi.skip, skipTicket),
];
