import { appointmentApi, type Slot } from '@loquat/domain/appointments/appointment.api';
import { dayField } from '@loquat/domain/common/fields';
import { useState } from 'react';
import { AppText, CheckboxRow, Chip, DateField, Field, QueryView, Row } from '@/components/ui';
import { DoctorChips } from '@/features/staff/components/DoctorChips';
import { useDoctors } from '@/features/staff/services/staff.service';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useAppointmentStrings } from '../locales';

export interface SlotChoice {
  doctorId?: string;
  day?: string;
  time?: string;
}

/** `movedAppointmentId` is an appointment being rescheduled, whose own slot counts as free. */
export function useSlotPicker(initialChoice: SlotChoice, movedAppointmentId?: string) {
  const { staff, today } = useStaffSession();
  const doctors = useDoctors();
  const [choice, setChoice] = useState(initialChoice);
  const { day = today } = choice;
  const doctorId =
    (doctors?.find(({ id }) => id === (choice.doctorId ?? staff.id)) ?? doctors?.[0])?.id ?? '';
  const canListSlots = doctorId !== '' && dayField.safeParse(day).success;
  const slots = useApiQuery(
    appointmentApi.listSlots,
    { doctorId, day },
    { enabled: canListSlots, skipOfflineCache: true },
  );

  const isFree = (slot: Slot) => slot.heldBy.every((id) => id === movedAppointmentId);
  const slot = slots.data?.items.find((entry) => entry.time === choice.time && isFree(entry));
  const updateChoice = (changes: SlotChoice) => setChoice({ ...choice, ...changes });
  return { doctorId, day, slot, slots, canListSlots, isFree, updateChoice };
}

export function SlotPicker({ picker }: { picker: ReturnType<typeof useSlotPicker> }) {
  const t = useAppointmentStrings();
  const [showsAllTimes, setShowsAllTimes] = useState(false);
  const { updateChoice } = picker;
  return (
    <>
      <DoctorChips value={picker.doctorId} onChange={(doctorId) => updateChoice({ doctorId })} />
      <DateField label={t('date')} value={picker.day} onChange={(day) => updateChoice({ day })} />
      {picker.canListSlots && (
        <Field label={t('slot')}>
          <QueryView query={picker.slots}>
            {({ items }) => {
              const slots = items.filter(
                (slot) => slot === picker.slot || (!slot.past && (slot.inHours || showsAllTimes)),
              );
              if (slots.length === 0) return <AppText color="secondary">{t('noSlots')}</AppText>;
              return (
                <Row wrap gap="xs" role="radiogroup" aria-label={t('slot')}>
                  {slots.map((slot) => (
                    <Chip
                      key={slot.time}
                      role="radio"
                      label={slot.time}
                      selected={slot === picker.slot}
                      disabled={!picker.isFree(slot)}
                      onPress={() => updateChoice({ time: slot.time })}
                    />
                  ))}
                </Row>
              );
            }}
          </QueryView>
          <CheckboxRow
            label={t('showAllTimes')}
            value={showsAllTimes}
            onChange={setShowsAllTimes}
          />
        </Field>
      )}
    </>
  );
}
