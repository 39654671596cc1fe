import { itemApi } from '@loquat/domain/pharmacy/item.api';
import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { displayApi } from '@loquat/domain/queue/display.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';

/** The route of every signed-in screen and public page, with records of the demo clinic. */
export async function listDemoRoutes(owner) {
  const ticket = (await owner.list(ticketApi.list)).find(({ status }) => status === 'in_consult');
  const [item] = await owner.list(itemApi.list, { q: 'amox' });
  const [prescription] = await owner.list(prescriptionApi.list, { status: 'pending' });
  const { key } = await owner.call(displayApi.getLink);
  const patientRoute = `/patients?id=${ticket.patientId}`;
  return {
    dashboard: '/',
    queue: '/queue',
    consultation: `/consultation/${ticket.visitId}`,
    reissue: `/reissue/${prescription.id}`,
    appointments: '/appointments',
    patient: patientRoute,
    visits: `${patientRoute}&tab=visits`,
    prescriptions: `${patientRoute}&tab=prescriptions`,
    patientImport: '/patients/import',
    followUps: '/follow-ups',
    dispense: `/dispense?id=${prescription.id}`,
    inventory: '/pharmacy',
    expiry: '/pharmacy?tab=expiry',
    stocktake: '/pharmacy?tab=stocktake',
    movements: '/pharmacy?tab=movements',
    reorder: '/pharmacy?tab=reorder',
    item: `/pharmacy/items/${item.id}`,
    stockIn: '/pharmacy/stock-in',
    stockImport: '/pharmacy/import',
    storefront: '/storefront',
    reports: '/reports',
    learning: '/learning?id=li-shizhen',
    settings: '/settings',
    staff: '/settings?tab=staff',
    template: '/settings?tab=template',
    channel: '/settings?tab=channel',
    history: '/settings?tab=history',
    account: '/account',
    display: `/display/${key}`,
    publicPage: `/c/${ticket.clinicId}`,
  };
}
