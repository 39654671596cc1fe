import { normalizeSearchTerm } from '../common/search';

export interface PatientIdentity {
  name: string;
  phone?: string | null;
  birthDate?: string | null;
}

/** Two records that share a key are likely one person: same name, and same phone or birth date. */
export function getIdentityKeys({ name, phone, birthDate }: PatientIdentity): string[] {
  return [phone, birthDate].flatMap((value) =>
    value ? `${normalizeSearchTerm(name)} ${value}` : [],
  );
}

export function isLikelyDuplicate(left: PatientIdentity, right: PatientIdentity): boolean {
  const rightKeys = getIdentityKeys(right);
  return getIdentityKeys(left).some((key) => rightKeys.includes(key));
}
