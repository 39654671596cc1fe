import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { compareValues, getComparisonPeriod } from '@loquat/domain/reports/comparison';
import type { Report, reportApi } from '@loquat/domain/reports/report.api';
import type { ClinicContext } from '../../shared/context';
import { selectPatientTotals, selectTotals, selectTotalsWithTables } from './report.model';

export async function getReport(
  context: ClinicContext,
  { compare, ...period }: ParsedInput<typeof reportApi.get>,
): Promise<Report> {
  const comparisonPeriod = getComparisonPeriod(period, compare);
  const [current, previous, patients, previousPatients] = await Promise.all([
    selectTotalsWithTables(context, period),
    selectTotals(context, comparisonPeriod),
    selectPatientTotals(context, period),
    selectPatientTotals(context, comparisonPeriod),
  ]);
  return {
    period,
    comparisonPeriod,
    kpis: {
      visits: compareValues(current.visits, previous.visits),
      newPatients: compareValues(patients.newPatients, previousPatients.newPatients),
      revenue: compareValues(current.revenue, previous.revenue),
      averageSpend: compareValues(current.averageSpend, previous.averageSpend),
      repeatRate: compareValues(patients.repeatRate, previousPatients.repeatRate),
    },
    series: { current: current.series, previous: previous.series },
    tables: { doctors: current.doctors, items: current.items },
  };
}
