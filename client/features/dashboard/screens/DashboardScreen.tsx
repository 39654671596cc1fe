import { isAwaited } from '@loquat/domain/appointments/appointment.api';
import { toClinicTime } from '@loquat/domain/clinic/clinicDay';
import { hasRole } from '@loquat/domain/staff/permissions';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Column, QueryView, Row, Screen, ScrollArea, StatCard } from '@/components/ui';
import { NewAppointmentButton } from '@/features/appointments/components/NewAppointmentDialog';
import { AppointmentRow } from '@/features/appointments/components/AppointmentRow';
import { useAppointments } from '@/features/appointments/services/appointment.service';
import { EXPIRY_HREF, LOW_STOCK_HREF } from '@/features/pharmacy/navigation';
import { SentBackNotices } from '@/features/prescriptions/components/SentBackNotices';
import { WalkInButton } from '@/features/queue/components/WalkInDialog';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { AlertCards, SummaryCard } from '../components/AlertCards';
import { NowPanel } from '../components/NowPanel';
import { useDashboardStrings } from '../locales';
import { useStockAlerts, useWorkCounts } from '../services/dashboard.service';

const APPOINTMENT_ROW_COUNT = 6;

function getPartOfDay(timeZone: string) {
  const { time } = toClinicTime(new Date(), timeZone);
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function DashboardScreen() {
  const t = useDashboardStrings();
  const common = useCommonStrings();
  const { formatDay } = useFormat();
  const { clinic, staff, today } = useStaffSession();
  const counts = useWorkCounts().data;
  const alerts = useStockAlerts().data;
  const appointmentQuery = useAppointments({ from: today, to: today });

  const appointments = appointmentQuery.data?.items.filter(({ status }) => status !== 'cancelled');

  const awaitedFirst = [...(appointments ?? [])].sort(
    (left, right) => Number(isAwaited(right)) - Number(isAwaited(left)),
  );
  const name = hasRole(staff, 'doctor') ? common('doctorName', { name: staff.name }) : staff.name;

  return (
    <Screen
      title={t(getPartOfDay(clinic.timeZone), { name })}
      subtitle={formatDay(today, 'long')}
      actions={
        <>
          <NewAppointmentButton />
          <WalkInButton />
        </>
      }
    >
      <ScrollArea gap="lg">
        <Row wrap gap="md" align="stretch">
          <StatCard
            icon="calendar"
            tone="info"
            label={t('appointments')}
            value={appointments?.length}
            onPress={() => router.navigate('/appointments')}
          />
          <StatCard
            icon="list"
            tone="count"
            label={t('waiting')}
            value={counts?.waitingTickets}
            onPress={() => router.navigate('/queue')}
          />
          <StatCard
            icon="phone-call"
            tone="success"
            label={t('followUps')}
            value={counts?.dueFollowUps}
            onPress={() => router.navigate('/follow-ups')}
          />
          <StatCard
            icon="trending-down"
            tone="warning"
            label={t('lowStock')}
            value={alerts?.lowStock.count}
            onPress={() => router.navigate(LOW_STOCK_HREF)}
          />
          <StatCard
            icon="clock"
            tone="error"
            label={t('expiryAlerts')}
            value={alerts?.expiring.count}
            onPress={() => router.navigate(EXPIRY_HREF)}
          />
        </Row>
        <Row wrap gap="lg" align="stretch" style={styles.columns}>
          <Column basis={420} gap="lg">
            <NowPanel />
            <SentBackNotices />
            <QueryView query={appointmentQuery}>
              {() => (
                <SummaryCard
                  title={t('todaysAppointments')}
                  count={awaitedFirst.length}
                  href="/appointments"
                  emptyText={t('noAppointments')}
                >
                  {awaitedFirst.slice(0, APPOINTMENT_ROW_COUNT).map((appointment) => (
                    <AppointmentRow key={appointment.id} appointment={appointment} />
                  ))}
                </SummaryCard>
              )}
            </QueryView>
          </Column>
          <Column basis={300} gap="lg">
            <AlertCards />
          </Column>
        </Row>
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({ columns: { flexGrow: 1, alignContent: 'stretch' } });
