import {
  isAwaited,
  type Appointment,
  type DoctorSchedule,
} from '@loquat/domain/appointments/appointment.api';
import { getShifts, listSlotTimes, toMinutes, toTime } from '@loquat/domain/appointments/schedule';
import { useDeferredValue, useRef } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText, Column, Row } from '@/components/ui';
import { CORNER, SPACE } from '@/constants/scales';
import { joinDetails } from '@/shared/i18n/useFormat';
import { createStyles, useColors } from '@/shared/theme';
import { layOutBlocks, type GridBlock } from '../gridLayout';
import { useAppointmentStrings } from '../locales';
import { APPOINTMENT_TONES } from './AppointmentRow';
import type { SlotChoice } from './SlotPicker';

const MINUTE_HEIGHT = 3;
const LEAD_MINUTES = 30;
const MIN_HEADER_HEIGHT = 200;
const AXIS_WIDTH = 48;
const MIN_COLUMN_WIDTH = 84;

export interface GridColumn {
  title: string;
  day: string;
  /** Absent for a former doctor who still has appointments. */
  schedule?: DoctorSchedule;
  appointments: Appointment[];
}

interface TimeGridProps {
  columns: GridColumn[];
  onSelectAppointment: (id: string) => void;
  onSelectSlot?: (choice: SlotChoice) => void;
}

function AppointmentBlock({
  block,
  top,
  onPress,
}: {
  block: GridBlock;
  top: number;
  onPress: () => void;
}) {
  const t = useAppointmentStrings();
  const styles = useStyles();
  const {
    appointment: { patient, time, status },
    laneIndex,
    laneCount,
  } = block;
  const tone = APPOINTMENT_TONES[status];
  const frame = {
    top,
    height: (block.endMinute - block.startMinute) * MINUTE_HEIGHT,
    left: `${(laneIndex / laneCount) * 100}%`,
    width: `${100 / laneCount}%`,
    backgroundColor: useColors()[`${tone}Fill`],
  } as const;
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(patient.name, time, t(status))}
      onPress={onPress}
      style={({ pressed }) => [styles.block, frame, pressed && styles.pressed]}
    >
      <AppText variant="strong" color={tone} numberOfLines={1}>
        {patient.name}
      </AppText>
      <AppText variant="caption" color={tone} numberOfLines={1}>
        {joinDetails(t(status), time)}
      </AppText>
    </Pressable>
  );
}

export function TimeGrid({ columns, onSelectAppointment, onSelectSlot }: TimeGridProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const { height: windowHeight } = useWindowDimensions();
  const hasPainted = useDeferredValue(true, false);
  const layouts = columns.map((column) => ({
    ...column,
    blocks: layOutBlocks(column.appointments),
    shifts: column.schedule ? getShifts(column.schedule, column.day) : [],
    slotMinutes: column.schedule?.slotMinutes ?? 1,
  }));

  // The grid stretches to show every shift and every booking.
  const minutes = layouts.flatMap(({ blocks, shifts }) => [
    ...blocks.flatMap((block) => [block.startMinute, block.endMinute]),
    ...shifts.flatMap((shift) => [toMinutes(shift.start), toMinutes(shift.end)]),
  ]);
  const firstHour = Math.floor(Math.min(9 * 60, ...minutes) / 60);
  const hours = Array.from(
    { length: Math.ceil(Math.max(17 * 60, ...minutes) / 60) - firstHour },
    (_, index) => firstHour + index,
  );
  const getTop = (minute: number) => (minute - firstHour * 60) * MINUTE_HEIGHT;

  const awaitedStarts = layouts
    .flatMap((layout) => layout.blocks)
    .filter(({ appointment }) => isAwaited(appointment))
    .map((block) => block.startMinute);
  const initialTop =
    awaitedStarts.length > 0 ? getTop(Math.min(...awaitedStarts) - LEAD_MINUTES) : 0;
  const scrollToFirstAwaited = () =>
    scrollRef.current?.scrollTo({ y: initialTop, animated: false });

  // What lies outside the first view renders after the first paint.
  const viewHeight = windowHeight - MIN_HEADER_HEIGHT;
  const viewTop = Math.max(0, Math.min(initialTop, hours.length * 60 * MINUTE_HEIGHT - viewHeight));
  const isRendered = (startMinute: number, endMinute: number) =>
    hasPainted || (getTop(endMinute) > viewTop && getTop(startMinute) < viewTop + viewHeight);

  return (
    <ScrollView
      horizontal
      contentContainerStyle={{ flexGrow: 1, width: AXIS_WIDTH + columns.length * MIN_COLUMN_WIDTH }}
    >
      <Column flex={1}>
        <Row gap="none" style={styles.titles}>
          {columns.map(({ title }, index) => (
            <Column key={index} flex={1}>
              <AppText variant="strong" align="center">
                {title}
              </AppText>
            </Column>
          ))}
        </Row>
        <ScrollView
          ref={scrollRef}
          onContentSizeChange={scrollToFirstAwaited}
          nestedScrollEnabled
          tabIndex={0}
          contentContainerStyle={styles.body}
        >
          <View>
            {hours.map((hour) => (
              <AppText key={hour} variant="caption" style={styles.hourLabel}>
                {toTime(hour * 60)}
              </AppText>
            ))}
          </View>
          {layouts.map(({ day, schedule, shifts, slotMinutes, blocks }, index) => (
            <View key={index} style={styles.column}>
              {listSlotTimes(shifts, slotMinutes)
                .filter((time) => isRendered(toMinutes(time), toMinutes(time) + slotMinutes))
                .map((time) => (
                  <Pressable
                    key={time}
                    accessible={false}
                    tabIndex={-1}
                    onPress={() => onSelectSlot?.({ doctorId: schedule?.doctorId, day, time })}
                    style={({ pressed }) => [
                      styles.slot,
                      { top: getTop(toMinutes(time)), height: slotMinutes * MINUTE_HEIGHT },
                      pressed && styles.pressed,
                    ]}
                  />
                ))}
              {blocks
                .filter((block) => isRendered(block.startMinute, block.endMinute))
                .map((block) => (
                  <AppointmentBlock
                    key={block.appointment.id}
                    block={block}
                    top={getTop(block.startMinute)}
                    onPress={() => onSelectAppointment(block.appointment.id)}
                  />
                ))}
            </View>
          ))}
        </ScrollView>
      </Column>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  titles: { paddingLeft: AXIS_WIDTH, paddingBottom: SPACE.sm },
  body: { flexDirection: 'row' },
  hourLabel: { width: AXIS_WIDTH, height: 60 * MINUTE_HEIGHT },
  column: { flex: 1, borderWidth: 0.5, borderColor: colors.divider, backgroundColor: colors.inset },
  slot: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: CORNER.small,
    borderWidth: 1,
    borderColor: colors.card,
  },
  pressed: { opacity: 0.6 },
}));
