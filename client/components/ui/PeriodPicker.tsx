import { shiftDay } from '@loquat/domain/common/days';
import type { Period } from '@loquat/domain/common/period';
import { useState } from 'react';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useFormat } from '@/shared/i18n/useFormat';
import { AppText } from './AppText';
import { Chip } from './Chips';
import { CalendarDialog } from './DateField';
import { Row } from './Flex';

interface PeriodPickerProps {
  period: Period;
  maxDayCount: number;
  onChange: (period: Period) => void;
}

function clampDay(day: string, earliest: string, latest: string): string {
  if (day < earliest) return earliest;
  return day > latest ? latest : day;
}

/** Moving one end pulls the other along where the period would be reversed or too long. */
export function PeriodPicker({ period, maxDayCount, onChange }: PeriodPickerProps) {
  const t = useCommonStrings();
  const { formatDay } = useFormat();
  const [editedEnd, setEditedEnd] = useState<keyof Period>();
  const selectFrom = (from: string) =>
    onChange({ from, to: clampDay(period.to, from, shiftDay(from, maxDayCount - 1)) });
  const selectTo = (to: string) =>
    onChange({ to, from: clampDay(period.from, shiftDay(to, 1 - maxDayCount), to) });
  return (
    <Row>
      <Chip icon="calendar" label={formatDay(period.from)} onPress={() => setEditedEnd('from')} />
      <AppText>–</AppText>
      <Chip icon="calendar" label={formatDay(period.to)} onPress={() => setEditedEnd('to')} />
      {editedEnd && (
        <CalendarDialog
          title={t(editedEnd)}
          day={period[editedEnd]}
          onSelect={editedEnd === 'from' ? selectFrom : selectTo}
          onClose={() => setEditedEnd(undefined)}
        />
      )}
    </Row>
  );
}
