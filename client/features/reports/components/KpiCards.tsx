import type { Report } from '@loquat/domain/reports/report.api';
import { AppText, Badge, Row, StatCard } from '@/components/ui';
import { useFormat } from '@/shared/i18n/useFormat';
import { useReportStrings } from '../locales';

function ChangeBadge({ percent }: { percent: number }) {
  if (percent === 0) return <Badge label="0%" />;
  return percent > 0 ? (
    <Badge tone="success" icon="arrow-up" label={`+${percent}%`} />
  ) : (
    <Badge tone="error" icon="arrow-down" label={`${percent}%`} />
  );
}

export function KpiCards({ kpis }: Pick<Report, 'kpis'>) {
  const t = useReportStrings();
  const { formatMoney } = useFormat();
  const formatters: Record<keyof typeof kpis, (value: string | number) => string> = {
    visits: String,
    newPatients: String,
    revenue: formatMoney,
    averageSpend: formatMoney,
    repeatRate: (fraction) => `${Number((Number(fraction) * 100).toFixed(1))}%`,
  };
  return (
    <Row wrap gap="md" align="stretch">
      {(Object.keys(formatters) as (keyof typeof kpis)[]).map((name) => {
        const { value, previous, changePercent } = kpis[name];
        return (
          <StatCard key={name} label={t(name)} value={formatters[name](value)}>
            <Row wrap gap="xs">
              {changePercent !== null && <ChangeBadge percent={changePercent} />}
              <AppText variant="caption">
                {t('versus', { value: formatters[name](previous) })}
              </AppText>
            </Row>
          </StatCard>
        );
      })}
    </Row>
  );
}
