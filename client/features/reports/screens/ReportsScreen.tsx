import { getWeek, shiftDay, type Day } from '@loquat/domain/common/days';
import type { Period } from '@loquat/domain/common/period';
import { getComparisonPeriod } from '@loquat/domain/reports/comparison';
import { MAX_REPORT_DAYS, reportApi } from '@loquat/domain/reports/report.api';
import { useState } from 'react';
import {
  CalendarDialog,
  Card,
  Chip,
  ChipGroup,
  EmptyHint,
  PeriodPicker,
  QueryView,
  Row,
  Screen,
  ScrollArea,
  toOptions,
} from '@/components/ui';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { KpiCards } from '../components/KpiCards';
import { ReportDetails, usePeriodFormat } from '../components/ReportDetails';
import { useReportStrings } from '../locales';

const PRESETS = {
  today: (today: Day) => ({ from: today, to: today }),
  thisWeek: getWeek,
  thisMonth: (today: Day) => ({
    from: `${today.slice(0, 7)}-01`,
    to: today,
  }),
  last30Days: (today: Day) => ({ from: shiftDay(today, -29), to: today }),
  thisYear: (today: Day) => ({
    from: `${today.slice(0, 4)}-01-01`,
    to: today,
  }),
};
type PresetName = keyof typeof PRESETS;

export function ReportsScreen() {
  const t = useReportStrings();
  const formatPeriod = usePeriodFormat();
  const { today } = useStaffSession();
  const [selection, setSelection] = useState<PresetName | Period>('thisWeek');
  const [compare, setCompare] = useState('previous');
  const [isPickingComparison, setIsPickingComparison] = useState(false);

  const period = typeof selection === 'string' ? PRESETS[selection](today) : selection;
  const comparisonPeriod = getComparisonPeriod(period, compare);
  const report = useApiQuery(reportApi.get, { ...period, compare });

  function selectPeriod(nextSelection: PresetName | Period) {
    setSelection(nextSelection);
    setCompare('previous');
  }

  return (
    <Screen
      title={t('title')}
      actions={
        <ChipGroup
          label={t('period')}
          options={toOptions(Object.keys(PRESETS) as PresetName[], t)}
          value={selection}
          onChange={selectPeriod}
        />
      }
    >
      <ScrollArea>
        <Row wrap>
          <PeriodPicker period={period} maxDayCount={MAX_REPORT_DAYS} onChange={selectPeriod} />
          <Chip
            icon="repeat"
            label={t('against', { period: formatPeriod(comparisonPeriod) })}
            onPress={() => setIsPickingComparison(true)}
          />
        </Row>
        <QueryView query={report}>
          {(data) => (
            <>
              <KpiCards kpis={data.kpis} />
              {data.kpis.visits.value === 0 && (
                <Card>
                  <EmptyHint icon="bar-chart-2" text={t('empty')} />
                </Card>
              )}
              {data.tables.doctors.length > 0 && <ReportDetails report={data} />}
            </>
          )}
        </QueryView>
      </ScrollArea>
      {isPickingComparison && (
        <CalendarDialog
          title={t('comparisonStart')}
          day={comparisonPeriod.from}
          onSelect={setCompare}
          onClose={() => setIsPickingComparison(false)}
        />
      )}
    </Screen>
  );
}
