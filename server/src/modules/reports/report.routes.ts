import { reportApi } from '@loquat/domain/reports/report.api';
import { defineRoute } from '../../shared/route';
import { getReport } from './report.service';

export const reportRoutes = [defineRoute(reportApi.get, getReport)];
