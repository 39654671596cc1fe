import {
  isAwaited,
  type Appointment,
  type DoctorSchedule,
} from '@loquat/domain/appointments/appointment.api';
import { getShifts, listSlotTimes } from '@loquat/domain/appointments/schedule';
import { toClinicTime } from '@loquat/domain/clinic/clinicDay';
import { shiftDay, type Day } from '@loquat/domain/common/days';
import { formatDay, getWeekdayName } from '@loquat/domain/common/dayFormats';
import { formatMoney, formatPhone } from '@loquat/domain/common/formatting';
import { localizeTexts, type Language } from '@loquat/domain/common/language';
import { groupBy, range } from 'es-toolkit';
import type { ClinicContext } from '../../shared/context';
import { renderTemplate } from '../../shared/templates/renderTemplate';
import { PUBLIC_TEXTS } from './locales';
import { BOOKABLE_DAY_COUNT, listFreeSlots, listPublicSchedules } from './onlineBooking.service';
import { selectStorefront, type StorefrontProfile } from './storefront.model';
import { selectServices } from './storefrontService.model';

export interface BookingPageState {
  language: Language;
  /** Absent on the channel's page, which shows only the booking form. */
  profile?: StorefrontProfile;
  isPreview?: boolean;
  /** What the visitor chose or typed, unvalidated. */
  form?: Partial<Record<'doctorId' | 'day' | 'start' | 'name' | 'phone' | 'reason', string>>;
  error?: string;
}

function renderPage(bodyTemplate: string, language: Language, data: Record<string, unknown>) {
  const pageData = {
    ...data,
    language,
    otherLanguage: language === 'zh' ? 'en' : 'zh',
    texts: localizeTexts(PUBLIC_TEXTS, language),
  };
  return renderTemplate('publicLayout', {
    ...pageData,
    bodyHtml: renderTemplate(bodyTemplate, pageData),
  });
}

/** Groups the weekdays that have the same hours. */
function describeWeeklyHours({ weeklyHours }: DoctorSchedule, language: Language) {
  const workingDays = weeklyHours
    .map((shifts, index) => ({
      name: getWeekdayName(index, language),
      hours: shifts.map(({ start, end }) => `${start}–${end}`).join(', '),
    }))
    .filter(({ hours }) => hours);
  return Object.entries(groupBy(workingDays, ({ hours }) => hours)).map(([hours, days]) => ({
    hours,
    days: days.map(({ name }) => name).join(' '),
  }));
}

function listBookableDays({ clinic, now, today }: ClinicContext, schedule: DoctorSchedule): Day[] {
  const currentTime = toClinicTime(now, clinic.timeZone).time;
  const hasFutureSlot = (day: Day) =>
    listSlotTimes(getShifts(schedule, day), schedule.slotMinutes).some(
      (time) => day > today || time > currentTime,
    );
  return range(BOOKABLE_DAY_COUNT)
    .map((offset) => shiftDay(today, offset))
    .filter(hasFutureSlot);
}

export async function renderBookingPage(context: ClinicContext, state: BookingPageState) {
  const { clinic } = context;
  const { language, profile, form = {} } = state;
  const [schedules, services] = await Promise.all([
    listPublicSchedules(context),
    profile ? selectServices(context) : [],
  ]);
  const schedule = schedules.find(({ doctorId }) => doctorId === form.doctorId) ?? schedules[0];
  const days = schedule ? listBookableDays(context, schedule) : [];
  const day = days.find((candidate) => candidate === form.day) ?? days[0];
  const slots = schedule && day ? await listFreeSlots(context, schedule, day) : [];

  return renderPage('bookingPage', language, {
    ...state,
    clinic,
    day,
    doctorId: schedule?.doctorId,
    clinicPhone: profile?.phone && formatPhone(profile.phone),
    services: services
      .filter((service) => service.published)
      .map(({ title, price }) => ({ title, price: formatMoney(price, clinic.currency) })),
    doctors: schedules.map((entry) => ({
      ...entry,
      selected: entry === schedule,
      hours: describeWeeklyHours(entry, language),
    })),
    days: days.map((value) => ({
      value,
      label: formatDay(value, language, 'weekday'),
      selected: value === day,
    })),
    slots: slots.map((slot) => ({ selected: slot.start === form.start, ...slot })),
  });
}

/** Shows nothing of the patient, because a link can be forwarded. */
export async function renderStatusPage(
  context: ClinicContext,
  { status, day, time, doctorName }: Appointment,
  language: Language,
) {
  const { clinic } = context;
  const profile = await selectStorefront(context);
  return renderPage('bookingStatusPage', language, {
    clinic,
    profile,
    clinicPhone: profile.published && profile.phone && formatPhone(profile.phone),
    status,
    statusText: PUBLIC_TEXTS[status][language],
    day: formatDay(day, language, 'long'),
    time,
    doctorName,
    canCancel: isAwaited({ status }),
  });
}

export function renderErrorPage(message: string, language: Language) {
  return renderPage('errorPage', language, { message });
}
