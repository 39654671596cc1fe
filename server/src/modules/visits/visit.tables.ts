import type { DraftPart } from '@loquat/domain/visits/draft';
import type { Addendum, SavedDraft, Visit } from '@loquat/domain/visits/visit.api';
import type { Generated } from 'kysely';
import type { ClinicRow, Instant, Json } from '../../db/columns';

export interface VisitTable extends ClinicRow {
  patientId: string;
  doctorId: string;
  ticketId: string;
  complaint: Generated<string>;
  diagnosis: Generated<string>;
  notes: Generated<string>;
  fields: Json<Visit['fields']>;
  vitals: Json<Visit['vitals']>;
  status: Generated<Visit['status']>;
  createdAt: Instant;
  closedAt: Instant | null;
}

interface VisitChargeTable extends ClinicRow {
  visitId: string;
  position: number;
  serviceId: string;
  title: string;
  price: string;
  qty: string;
  amount: string;
}

export interface DraftState extends SavedDraft {
  /** The latest change of each part. `editedAt` is in epoch milliseconds. */
  partChanges: { part: DraftPart; editorId: string; revision: number; editedAt: number }[];
  /** The highest sequence number received from each editor. */
  editors: { editorId: string; sequence: number }[];
}

export interface VisitTables {
  visitDrafts: {
    clinicId: string;
    visitId: string;
    draft: Json<DraftState['draft']>;
    draftRevision: number;
    partChanges: Json<DraftState['partChanges']>;
    editors: Json<DraftState['editors']>;
  };
  visitAddenda: ClinicRow & {
    visitId: string;
    staffId: string;
    text: string;
    source: Addendum['source'];
    createdAt: Instant;
  };
  visits: VisitTable;
  visitCharges: VisitChargeTable;
}
