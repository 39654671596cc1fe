import type { IncomingHttpHeaders } from 'node:http';
import type { User } from '@loquat/domain/auth/auth.api';
import type { Clinic } from '@loquat/domain/clinic/clinic.api';
import { getClinicDay } from '@loquat/domain/clinic/clinicDay';
import type { Day } from '@loquat/domain/common/days';
import type { Staff } from '@loquat/domain/staff/staff.api';
import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import type { Database } from '../db/connection';
import type { MailSender, SmsSender } from './senders';

/** Everything that an entry point injects into the app. */
export interface Dependencies {
  db: Database;
  settings: Settings;
  logger: Logger;
  getNow: () => Date;
  smsSender: SmsSender;
  mailSender?: MailSender;
  /** The exported web app, served when set. */
  webDirectory?: string;
}

export interface DatabaseContext {
  /** In a signed-in write, the request's transaction. */
  db: Database;
  now: Date;
}

/** Public handlers open their own transactions, because some must commit before they fail. */
export interface PublicContext extends DatabaseContext {
  dependencies: Omit<Dependencies, 'db'>;
  ipAddress: string;
  /** The origin that links given to patients start with. */
  publicUrl: string;
  /** For verifying a webhook's signature. */
  rawRequest: { headers: IncomingHttpHeaders; body: Buffer | string };
}

export interface Identity {
  tokenHash: string;
  user: User;
  staff: Staff | null;
  clinic: Clinic | null;
}

export interface UserContext extends DatabaseContext, Identity {}

export interface ClinicContext extends DatabaseContext {
  clinic: Clinic;
  today: Day;
}

export interface StaffContext extends ClinicContext {
  staff: Staff;
}

export function createClinicContext({ db, now }: DatabaseContext, clinic: Clinic): ClinicContext {
  return { db, now, clinic, today: getClinicDay(now, clinic.timeZone) };
}
