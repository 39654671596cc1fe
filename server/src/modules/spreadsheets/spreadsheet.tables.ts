import type { Instant } from '../../db/columns';

export interface SpreadsheetTables {
  importedFiles: { clinicId: string; fingerprint: string; importedAt: Instant };
}
