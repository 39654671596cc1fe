import { shiftDay, type Day } from '@loquat/domain/common/days';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup, FormDate, type Bound } from '@/components/ui';
import { useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useFollowUpStrings } from '../locales';

const QUICK_DAY_COUNTS = [3, 7, 14, 30];

export function DueDayField<Values extends FieldValues>({
  medicineEndDay,
  ...binding
}: Bound<Values, { medicineEndDay?: Day }>) {
  const t = useFollowUpStrings();
  const { formatDay } = useFormat();
  const { today } = useStaffSession();
  const { field } = useController(binding);
  const options = QUICK_DAY_COUNTS.map((count) => ({
    value: shiftDay(today, count),
    label: t('inDays', { count }),
  })).filter(({ value }) => value !== medicineEndDay);
  if (medicineEndDay) {
    options.unshift({
      value: medicineEndDay,
      label: t('medicineEnds', { day: formatDay(medicineEndDay, 'short') }),
    });
  }
  return (
    <>
      <FormDate {...binding} label={t('dueOn')} />
      <ChipGroup
        label={t('quickChoices')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
