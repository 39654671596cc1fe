import { visitApi } from '@loquat/domain/visits/visit.api';
import { defineRoute } from '../../shared/route';
import { finishVisit, getVisit, listVisits, startVisit } from './visit.service';

export const visitRoutes = [
  defineRoute(visitApi.list, listVisits),
  defineRoute(visitApi.get, getVisit),
  defineRoute(visitApi.start, startVisit),
  defineRoute(visitApi.finish, finishVisit),
];
