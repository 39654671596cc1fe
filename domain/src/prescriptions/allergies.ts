import { normalizeTypedText } from '../common/fields';

/** An allergy text and an item name match when both match one of these drug families. */
const DRUG_FAMILIES = [
  /青霉素|(?<!呋喃)西林|阿莫仙|cillin|augmentin|amoxiclav|\bpcn\b/,
  /头孢|先锋|\bcef|\bcephal|keflex/,
  /磺胺|新诺明|磺吡啶|\bsul(f|ph)(a(?!te)|onamide)|trimoxazole|bactrim|\bsmz\b/,
];

const CLAUSE_SEPARATOR = /[,;.\n]|但|\bbut\b|\bexcept\b/;
/** Only whole clauses that deny one thing: a doubtful text must still raise the warning. */
const DENIAL_CLAUSE =
  /^\s*((否认|未发现)[^\s敏]*敏史?|无(?!花果)[^\s敏]*敏史|(no known|denies) (\w+ )?allerg\w+|not allergic to \w+)\s*$/;
const TERM_SEPARATOR =
  /[\s、/():]+|过敏史?|药物|以及|[对和与或类]|(?<!白)及|\b(?:allerg\w*|and|to|or)\b/;
/** Dosage forms and salts, which many unrelated item names contain. */
const GENERIC_TERM =
  /^(tablets?|capsules?|injections?|granules|cream|oral|drugs?|acid|sodium|with|skin|胶囊|颗粒|注射液?|口服液?|软膏|复方)$/;

function normalizeName(text: string): string {
  return normalizeTypedText(text).toLowerCase();
}

function isSpecificTerm(term: string): boolean {
  // A family's own pattern decides for its terms: as a substring, "sulfa" would match "sulfate".
  if (DRUG_FAMILIES.some((family) => family.test(term))) return false;
  const minLength = /\p{Script=Han}/u.test(term) ? 2 : 4;
  // 碘 (iodine) is the one common single-character allergen.
  return term === '碘' || (term.length >= minLength && !GENERIC_TERM.test(term));
}

/** An aid, not a guarantee: it matches by name or by three drug families, in either language. */
export function matchesAllergy(allergies: string, itemName: string): boolean {
  if (!allergies) return false;
  const name = normalizeName(itemName);
  const text = normalizeName(allergies)
    .split(CLAUSE_SEPARATOR)
    .filter((clause) => !DENIAL_CLAUSE.test(clause))
    .join(' ');
  return (
    text.includes(name) ||
    DRUG_FAMILIES.some((family) => family.test(text) && family.test(name)) ||
    text.split(TERM_SEPARATOR).some((term) => isSpecificTerm(term) && name.includes(term))
  );
}
