import { displayApi } from '@loquat/domain/queue/display.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';
import { defineRoute } from '../../shared/route';
import { registerWalkIn } from '../appointments/appointment.service';
import { getDisplayBoard, getDisplayLink, replaceDisplayKey } from './display.service';
import {
  callNextTicket,
  callTicket,
  listTickets,
  markTicketLeft,
  moveTicket,
  skipTicket,
} from './ticket.service';

export const queueRoutes = [
  defineRoute(ticketApi.list, listTickets),
  defineRoute(ticketApi.create, registerWalkIn),
  defineRoute(ticketApi.callNext, callNextTicket),
  defineRoute(ticketApi.call, callTicket),
  defineRoute(ticketApi.skip, skipTicket),
  defineRoute(ticketApi.move, moveTicket),
  defineRoute(ticketApi.markLeft, markTicketLeft),
  defineRoute(displayApi.getLink, getDisplayLink),
  defineRoute(displayApi.replaceKey, replaceDisplayKey),
  defineRoute(displayApi.getBoard, getDisplayBoard),
];
