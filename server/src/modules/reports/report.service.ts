import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { compareValues, getComparisonPeriod } from '@loquat/domain/reports/comparison';
import type { Report, reportApi } from '@loquat/domain/reports/report.api';
import type { ClinicContext } from '../../shared/context';
import { selectTotals, selectTotalsWithTables } from './report.model';

export async function getReport(
  context: ClinicContext,
  { compare, ...period }: ParsedInput<typeof reportApi.get>,
): Promise<Report> {
  const comparisonPeriod = getComparisonPeriod(period, compare);
  const [current, previous] = await Promise.all([
    selectTotalsWithTables(context, period),
    selectTotals(context, comparisonPeriod),
  ]);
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
    series: { current: current.series, previous: previous.series },
    tables: { doctors: current.doctors, items: current.items },
  };
}
