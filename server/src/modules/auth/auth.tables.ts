import type { Language } from '@loquat/domain/common/language';
import type { Generated } from 'kysely';
import type { Instant } from '../../db/columns';

export interface AuthTables {
  users: { id: Generated<string>; phone: string; email: string | null; language: Language | null };
  signInCodes: { phone: string; codeHash: string; attemptCount: number; expiresAt: Instant };
  sessions: { tokenHash: string; userId: string; expiresAt: Instant };
}
