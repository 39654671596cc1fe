import { historyApi } from '@loquat/domain/history/history.api';
import { defineRoute } from '../../shared/route';
import { selectHistory } from './history.model';

export const historyRoutes = [defineRoute(historyApi.list, selectHistory)];
