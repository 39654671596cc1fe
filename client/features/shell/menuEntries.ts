import type { WorkCounts } from '@loquat/domain/dashboard/dashboard.api';
import type { Permission } from '@loquat/domain/staff/permissions';
import type { IconName } from '@/components/ui';
import type { useShellStrings } from './locales';

export interface MenuEntry {
  href: string;
  label: Parameters<ReturnType<typeof useShellStrings>>[0];
  icon: IconName;
  count?: keyof WorkCounts;
  permission?: Permission;
}

export const MENU_ENTRIES: MenuEntry[] = [
  { href: '/', label: 'dashboard', icon: 'home' },
  { href: '/queue', label: 'queue', icon: 'list', count: 'waitingTickets' },
  {
    href: '/appointments',
    label: 'appointments',
    icon: 'calendar',
    count: 'requestedAppointments',
  },
  { href: '/patients', label: 'patients', icon: 'users' },
  { href: '/follow-ups', label: 'followUps', icon: 'phone-call', count: 'dueFollowUps' },
  {
    href: '/dispense',
    label: 'dispense',
    icon: 'clipboard',
    count: 'pendingPrescriptions',
    permission: 'readPrescriptions',
  },
  { href: '/pharmacy', label: 'pharmacy', icon: 'package' },
  { href: '/storefront', label: 'storefront', icon: 'shopping-bag' },
  { href: '/reports', label: 'reports', icon: 'bar-chart-2', permission: 'administerClinic' },
  { href: '/learning', label: 'learning', icon: 'book-open' },
  { href: '/settings', label: 'settings', icon: 'settings' },
];

export function isPrescribingPath(pathname: string): boolean {
  return pathname.startsWith('/consultation/') || pathname.startsWith('/reissue/');
}

export function findMenuEntry(pathname: string): MenuEntry | undefined {
  const section = isPrescribingPath(pathname) ? 'queue' : pathname.split('/')[1];
  return MENU_ENTRIES.find(({ href }) => href === `/${section}`);
}
