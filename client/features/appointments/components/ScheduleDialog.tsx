import { appointmentApi, type DoctorSchedule } from '@loquat/domain/appointments/appointment.api';
import { getWeekdayName } from '@loquat/domain/common/dayFormats';
import type { EndpointInput } from '@loquat/domain/common/endpoint';
import { useState } from 'react';
import { useController, useFieldArray, type Control } from 'react-hook-form';
import {
  AppText,
  CalendarDialog,
  Chip,
  Column,
  Field,
  FormDialog,
  FormNumber,
  FormText,
  IconButton,
  Row,
  Tile,
  toggleValue,
} from '@/components/ui';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useLanguage } from '@/shared/i18n/i18n';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useAppointmentStrings } from '../locales';
import { ExistingBookingsNotice } from './ExistingBookingsNotice';

type ScheduleControl = Control<EndpointInput<typeof appointmentApi.updateSchedule>>;

function WeekdayHours({
  control,
  weekdayIndex,
}: {
  control: ScheduleControl;
  weekdayIndex: number;
}) {
  const t = useAppointmentStrings();
  const common = useCommonStrings();
  const day = getWeekdayName(weekdayIndex, useLanguage());
  const { fields, append, remove } = useFieldArray({
    control,
    name: `weeklyHours.${weekdayIndex}`,
  });
  const timeField = {
    control,
    flex: 1,
    hideLabel: true,
    placeholder: '08:30',
    keyboardType: 'numbers-and-punctuation',
  } as const;
  return (
    <Row>
      <Tile label={day} />
      <Column flex={1} gap="xs">
        {fields.length === 0 && <AppText color="secondary">{t('off')}</AppText>}
        {fields.map((shift, index) => (
          <Row key={shift.id} gap="xs" align="flex-start">
            <FormText
              {...timeField}
              name={`weeklyHours.${weekdayIndex}.${index}.start`}
              label={t('shiftStart', { day })}
            />
            <FormText
              {...timeField}
              name={`weeklyHours.${weekdayIndex}.${index}.end`}
              label={t('shiftEnd', { day })}
            />
            <IconButton
              icon="x"
              label={common('removeNamed', { name: day })}
              onPress={() => remove(index)}
            />
          </Row>
        ))}
      </Column>
      <IconButton
        icon="plus"
        label={t('addShift', { day })}
        onPress={() => append({ start: '', end: '' })}
      />
    </Row>
  );
}

function DaysOffField({ control, doctorId }: { control: ScheduleControl; doctorId: string }) {
  const t = useAppointmentStrings();
  const common = useCommonStrings();
  const { formatDay } = useFormat();
  const { value: days = [], onChange } = useController({ control, name: 'daysOff' }).field;
  const [isPicking, setIsPicking] = useState(false);
  const toggleDay = (day: string) => onChange(toggleValue(days, day).sort());
  return (
    <Field label={t('daysOff')}>
      <Row wrap>
        {days.map((day) => (
          <Chip key={day} icon="x" label={formatDay(day)} onPress={() => toggleDay(day)} />
        ))}
        <Chip icon="plus" label={common('add')} onPress={() => setIsPicking(true)} />
      </Row>
      {days.map((day) => (
        <ExistingBookingsNotice key={day} doctorId={doctorId} period={{ from: day, to: day }} />
      ))}
      {isPicking && (
        <CalendarDialog
          title={t('daysOff')}
          onSelect={toggleDay}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

export function ScheduleDialog({
  schedule,
  onClose,
}: {
  schedule: DoctorSchedule;
  onClose: () => void;
}) {
  const t = useAppointmentStrings();
  const { today } = useStaffSession();
  const daysOff = schedule.daysOff.filter((day) => day >= today);
  const form = useApiForm(appointmentApi.updateSchedule, {
    defaultValues: { ...schedule, daysOff },
    onSuccess: onClose,
  });
  const { control } = form;
  return (
    <FormDialog title={schedule.doctorName} form={form} onClose={onClose}>
      <FormNumber control={control} name="slotMinutes" label={t('slotMinutes')} />
      <DaysOffField control={control} doctorId={schedule.doctorId} />
      <AppText variant="label">{t('weeklyHours')}</AppText>
      {schedule.weeklyHours.map((_, index) => (
        <WeekdayHours key={index} control={control} weekdayIndex={index} />
      ))}
    </FormDialog>
  );
}
