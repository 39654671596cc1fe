import type { Appointment } from '@loquat/domain/appointments/appointment.api';
import { toMinutes } from '@loquat/domain/appointments/schedule';

/** Shorter appointments are drawn this long, so that they stay large enough to tap. */
const MIN_BLOCK_MINUTES = 15;

export interface GridBlock {
  appointment: Appointment;
  startMinute: number;
  endMinute: number;
  laneIndex: number;
  laneCount: number;
}

/** Places overlapping appointments side by side. `appointments` are sorted by start. */
export function layOutBlocks(appointments: readonly Appointment[]): GridBlock[] {
  const blocks: GridBlock[] = [];
  let cluster: GridBlock[] = [];
  let laneEndMinutes: number[] = [];

  for (const appointment of appointments) {
    const startMinute = toMinutes(appointment.time);
    const durationMinutes = (Date.parse(appointment.end) - Date.parse(appointment.start)) / 60_000;
    const endMinute = startMinute + Math.max(MIN_BLOCK_MINUTES, durationMinutes);
    if (laneEndMinutes.every((laneEnd) => laneEnd <= startMinute)) {
      cluster = [];
      laneEndMinutes = [];
    }

    const freeLaneIndex = laneEndMinutes.findIndex((laneEnd) => laneEnd <= startMinute);
    const laneIndex = freeLaneIndex === -1 ? laneEndMinutes.length : freeLaneIndex;
    laneEndMinutes[laneIndex] = endMinute;

    const block = { appointment, startMinute, endMinute, laneIndex, laneCount: 1 };
    blocks.push(block);
    cluster.push(block);
    for (const member of cluster) member.laneCount = laneEndMinutes.length;
  }
  return blocks;
}
