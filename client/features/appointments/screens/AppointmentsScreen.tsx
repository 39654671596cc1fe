import { getWeek, shiftDay } from '@loquat/domain/common/days';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  CalendarDialog,
  Card,
  Chip,
  ChipGroup,
  Dialog,
  getId,
  Icon,
  IconButton,
  QueryList,
  QueryView,
  Row,
  Screen,
} from '@/components/ui';
import { PatientRow } from '@/features/patients/components/PatientRow';
import { NoDoctorsNotice } from '@/features/staff/components/DoctorChips';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useLayout } from '@/shared/theme';
import { AppointmentRow } from '../components/AppointmentRow';
import { NewAppointmentDialog } from '../components/NewAppointmentDialog';
import type { SlotChoice } from '../components/SlotPicker';
import { TimeGrid, type GridColumn } from '../components/TimeGrid';
import { useAppointmentStrings } from '../locales';
import {
  useAppointmentRequests,
  useAppointments,
  useSchedules,
} from '../services/appointment.service';

type View = 'day' | 'week' | 'requests';

export function AppointmentsScreen() {
  const t = useAppointmentStrings();
  const common = useCommonStrings();
  const { formatDay } = useFormat();
  const { isWide } = useLayout();
  const { staff, today, isAllowed } = useStaffSession();
  const [view, setView] = useState<View>('day');
  const [day = today, setDay] = useState<string>();
  const [weekDoctorId, setWeekDoctorId] = useState(staff.id);
  const [selectedId, setSelectedId] = useState<string>();
  const [newSlot, setNewSlot] = useState<SlotChoice>();
  const [isPickingDay, setIsPickingDay] = useState(false);

  const isWeek = view === 'week';
  const period = isWeek ? getWeek(day) : { from: day, to: day };
  const appointmentQuery = useAppointments(period);
  const requests = useAppointmentRequests();
  const schedules = useSchedules().data?.items;
  const appointments =
    appointmentQuery.data?.items.filter(({ status }) => status !== 'cancelled') ?? [];
  const selected = appointments.find(({ id }) => id === selectedId);
  const canEdit = isAllowed('editFrontDesk');

  const doctorNames = new Map(
    [...(schedules ?? []), ...appointments].map((row) => [row.doctorId, row.doctorName]),
  );
  const doctors = [...doctorNames].map(([value, label]) => ({ value, label }));
  const shownDoctorId = doctorNames.has(weekDoctorId) ? weekDoctorId : doctors[0]?.value;
  const buildColumn = (title: string, columnDay: string, doctorId?: string): GridColumn => ({
    title,
    day: columnDay,
    schedule: schedules?.find((schedule) => schedule.doctorId === doctorId),
    appointments: appointments.filter(
      (entry) => entry.doctorId === doctorId && entry.day === columnDay,
    ),
  });
  const weekDays = Array.from({ length: 7 }, (_, offset) => shiftDay(period.from, offset));
  const columns = isWeek
    ? weekDays.map((weekDay) => buildColumn(formatDay(weekDay, 'weekday'), weekDay, shownDoctorId))
    : doctors.map(({ value, label }) =>
        buildColumn(common('doctorName', { name: label }), day, value),
      );

  const viewOptions = [
    { value: 'day' as View, label: t('day') },
    { value: 'week' as View, label: t('week') },
  ];
  if (!isWide)
    viewOptions.push({
      value: 'requests',
      label: joinDetails(t('requests'), requests.data?.items.length.toString()),
    });
  const requestList = (
    <QueryList
      query={requests}
      getKey={getId}
      empty={{ icon: 'inbox', text: t('noRequests') }}
      renderRow={(request) => <AppointmentRow appointment={request} showsDay />}
    />
  );
  const stepDays = isWeek ? 7 : 1;

  return (
    <Screen
      title={t('title')}
      actions={
        canEdit && (
          <Button
            variant="main"
            needsServer
            icon="plus"
            label={t('new')}
            onPress={() => setNewSlot({ day })}
          />
        )
      }
    >
      <Row wrap justify="space-between">
        <ChipGroup
          isTabs
          label={t('title')}
          options={viewOptions}
          value={view}
          onChange={setView}
        />
        <Row gap="xs">
          {day !== today && <Chip label={common('today')} onPress={() => setDay(undefined)} />}
          <IconButton
            icon="chevron-left"
            label={t('earlier')}
            onPress={() => setDay(shiftDay(day, -stepDays))}
          />
          <Chip
            icon="calendar"
            label={formatDay(day, 'weekday')}
            onPress={() => setIsPickingDay(true)}
          />
          <IconButton
            icon="chevron-right"
            label={t('later')}
            onPress={() => setDay(shiftDay(day, stepDays))}
          />
        </Row>
      </Row>
      <Row flex={1} gap="lg" align="stretch">
        <Card flex={1}>
          {isWeek && (
            <ChipGroup
              label={common('doctor')}
              options={doctors}
              value={shownDoctorId}
              onChange={setWeekDoctorId}
            />
          )}
          {schedules?.length === 0 && <NoDoctorsNotice />}
          {view === 'requests' && !isWide ? (
            requestList
          ) : (
            <QueryView query={appointmentQuery}>
              {() => (
                <TimeGrid
                  key={`${view}:${period.from}`}
                  columns={columns}
                  onSelectAppointment={setSelectedId}
                  onSelectSlot={canEdit ? setNewSlot : undefined}
                />
              )}
            </QueryView>
          )}
        </Card>
        {isWide && (
          <Card title={t('requests')} style={styles.requests}>
            {requestList}
          </Card>
        )}
      </Row>

      {newSlot && <NewAppointmentDialog {...newSlot} onClose={() => setNewSlot(undefined)} />}
      {isPickingDay && (
        <CalendarDialog
          title={t('date')}
          day={day}
          onSelect={setDay}
          onClose={() => setIsPickingDay(false)}
        />
      )}
      {selected && (
        <Dialog title={t('title')} onClose={() => setSelectedId(undefined)}>
          <AppointmentRow appointment={selected} showsDay />
          <PatientRow
            patient={selected.patient}
            onPress={() => router.navigate(`/patients?id=${selected.patientId}`)}
          >
            <Icon name="chevron-right" />
          </PatientRow>
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ requests: { width: 296 } });
