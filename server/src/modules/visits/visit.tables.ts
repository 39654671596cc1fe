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
  lastEditorId: string | null;
  /** The highest sequence number received from each editor. */
  editors: { editorId: string; sequence: number }[];
}

export interface VisitTables {
  visitDrafts: {
    clinicId: string;
    visitId: string;
    draft: Json<DraftState['draft']>;
    draftRevision: number;
    lastEditorId: string | null;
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
