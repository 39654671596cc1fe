import { toClinicInstant } from '@loquat/domain/clinic/clinicDay';
import { shiftDay, type Day } from '@loquat/domain/common/days';
import { Decimal } from '@loquat/domain/common/decimal';
import type { Item } from '@loquat/domain/pharmacy/item.api';
import type { Staff } from '@loquat/domain/staff/staff.api';
import type { Database } from '@loquat/server/db/connection';
import { setTransactionActor } from '@loquat/server/db/transaction';
import { upsertUser } from '@loquat/server/modules/auth/session.model';
import { createClinic } from '@loquat/server/modules/clinic/clinic.service';
import { createPatients } from '@loquat/server/modules/patients/patient.service';
import { receiveDelivery } from '@loquat/server/modules/pharmacy/delivery.service';
import { createItem } from '@loquat/server/modules/pharmacy/item.service';
import { insertStaff } from '@loquat/server/modules/staff/staff.model';
import { upsertStorefront } from '@loquat/server/modules/storefront/storefront.model';
import { insertService } from '@loquat/server/modules/storefront/storefrontService.model';
import { createClinicContext, type StaffContext } from '@loquat/server/shared/context';
import { requireFound } from '@loquat/server/shared/errors';
import { DEMO_PATIENTS } from './cases';
import { DEMO_ITEMS, DEMO_SERVICES } from './catalog';
import { DEMO_STAFF } from './staff';

export const HISTORY_DAY_COUNT = 28;

export type DemoClinic = Awaited<ReturnType<typeof createDemoClinic>>;

async function createStock(context: StaffContext, today: Day): Promise<Map<string, Item>> {
  const itemsByName = new Map<string, Item>();
  const lines = [];
  for (const { batches, ...input } of DEMO_ITEMS) {
    const item = requireFound(await createItem(context, input));
    itemsByName.set(item.name, item);
    const unitCost = new Decimal(item.price).times('0.6').toFixed();
    for (const [qty, expiryOffset] of batches) {
      const batchNo: string = `A${2501 + lines.length * 7}`;
      lines.push({
        itemId: item.id,
        batchNo,
        expiry: shiftDay(today, expiryOffset),
        qty: String(qty),
        unitCost,
      });
    }
  }
  await receiveDelivery(context, { supplier: 'Jiuzhou Pharma', acceptExpired: true, lines });
  return itemsByName;
}

/** Sets the clinic up as it was on its first day: staff, stock, services and patients. */
export async function createDemoClinic(db: Database, today: Day, timeZone: string) {
  const opening = {
    db,
    now: toClinicInstant(shiftDay(today, -HISTORY_DAY_COUNT), '08:00', timeZone),
  };
  const [ownerLogin, doctorLogin, deskLogin, pharmacistLogin] = DEMO_STAFF;
  const user = await upsertUser(opening, ownerLogin.phone);
  const { clinic, staff: owner } = await createClinic(
    { ...opening, user },
    {
      name: 'Riverside Clinic',
      province: '浙江省',
      city: '杭州市',
      address: '塘栖镇广济路 18 号',
      timeZone,
      ownerName: ownerLogin.name,
      extraRoles: ownerLogin.extraRoles,
    },
  );

  /** The context of `staff` acting at the time `now`. */
  async function actAs(staff: Staff, now = opening.now): Promise<StaffContext> {
    const context = { ...createClinicContext({ db, now }, clinic), staff };
    await setTransactionActor(context);
    return context;
  }

  const ownerContext = await actAs(owner);
  const addStaff = async (login: (typeof DEMO_STAFF)[number]) =>
    insertStaff(ownerContext, { ...login, userId: (await upsertUser(opening, login.phone)).id });
  const doctors = [owner, await addStaff(doctorLogin)];
  const desk = await addStaff(deskLogin);
  const pharmacist = await addStaff(pharmacistLogin);

  await upsertStorefront(ownerContext, {
    published: true,
    phone: '+8657188886666',
    introduction: 'A family clinic by the canal, with western and herbal medicine under one roof.',
  });
  const services = [];
  for (const service of DEMO_SERVICES) services.push(await insertService(ownerContext, service));

  const itemsByName = await createStock(await actAs(pharmacist), today);
  const patients = await createPatients(await actAs(desk), DEMO_PATIENTS);
  const getInstant = (dayOffset: number, time: string) =>
    toClinicInstant(shiftDay(today, dayOffset), time, timeZone);
  return { today, doctors, desk, pharmacist, services, itemsByName, patients, actAs, getInstant };
}
