import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { compareValues, getComparisonPeriod } from '@loquat/domain/reports/comparison';
import type { Report, reportApi } from '@loquat/domain/reports/report.api';
import type { ClinicContext } from '../../shared/context';
import {
  selectDailySeries,
  selectDoctorTotals,
  selectItemTotals,
  selectKpis,
} from './report.model';

type ReportInput = ParsedInput<typeof reportApi.get>;

async function buildReport(
  context: ClinicContext,
  { compare, ...period }: ReportInput,
): Promise<Report> {
  const comparisonPeriod = getComparisonPeriod(period, compare);
  const current = await selectKpis(context, period);
  const previous = await selectKpis(context, comparisonPeriod);
  return {
    period,
    comparisonPeriod,
    kpis: {
      visits: compareValues(current.visits, previous.visits),
      newPatients: compareValues(current.newPatients, previous.newPatients),
      revenue: compareValues(current.revenue, previous.revenue),
      averageSpend: compareValues(current.averageSpend, previous.averageSpend),
      repeatRate: compareValues(current.repeatRate, previous.repeatRate),
    },
    series: {
      current: await selectDailySeries(context, period),
      previous: await selectDailySeries(context, comparisonPeriod),
    },
    tables: {
      doctors: await selectDoctorTotals(context, period),
      items: await selectItemTotals(context, period),
    },
  };
}

/** Reads one snapshot, so that the tables add up to the cards while the clinic keeps working. */
export function getReport(context: ClinicContext, input: ReportInput): Promise<Report> {
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => buildReport({ ...context, db }, input));
}
