import type { Visit } from '@loquat/domain/visits/visit.api';
import { VITALS, type VitalName } from '@loquat/domain/visits/vitals';
import { useState } from 'react';
import { ChipGroup, ExpandableRow, TrendChart } from '@/components/ui';
import { useFormat } from '@/shared/i18n/useFormat';
import { useVisitStrings } from '../locales';

const CHART_GROUPS: [VitalName, ...VitalName[]][] = [
  ['systolic', 'diastolic'],
  ['bloodSugar'],
  ['weight'],
  ['pulse'],
  ['temperature'],
];

/** Charts each vital sign that was measured at two visits or more. `visits` are newest first. */
export function VitalsChart({ visits }: { visits: Visit[] }) {
  const t = useVisitStrings();
  const { language, formatDay } = useFormat();
  const [selectedName, setSelectedName] = useState<VitalName>();
  const charts = CHART_GROUPS.map((names) => ({
    names,
    value: names[0],
    label: names.length > 1 ? t('bloodPressure') : VITALS[names[0]].label[language],
    points: visits.filter(({ vitals }) => names.every((name) => vitals[name])).reverse(),
  })).filter(({ points }) => points.length >= 2);

  const chart = charts.find(({ value }) => value === selectedName) ?? charts[0];
  if (!chart) return null;
  const dayLabels = chart.points.map(({ date }) => formatDay(date));
  return (
    <ExpandableRow title={t('vitals')} subtitle={charts.map(({ label }) => label).join(' · ')}>
      <ChipGroup
        label={t('vitals')}
        options={charts}
        value={chart.value}
        onChange={setSelectedName}
      />
      <TrendChart
        label={chart.label}
        range={[dayLabels[0] ?? '', dayLabels.at(-1) ?? '']}
        series={chart.names.map((name, index) => ({
          label: `${VITALS[name].label[language]} (${VITALS[name].unit})`,
          color: index === 0 ? 'focus' : 'coral',
          values: chart.points.map(({ vitals }) => Number(vitals[name])),
        }))}
      />
    </ExpandableRow>
  );
}
