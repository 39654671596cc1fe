import { normalizeSearchTerm } from '../common/search';
import { ITEM_KINDS, itemInput, type ItemInput, type ItemKind } from '../pharmacy/item.api';
import type { StockColumn } from './columns';
import type { RowReader } from './rowReader';
import { KILOGRAM_PACK, normalizeUnit } from './units';

/** An existing item, or one that the import would create, which has no `id` yet. */
export type ImportItem = ItemInput & { id?: string };

const KIND_PATTERNS: Record<ItemKind, RegExp> = {
  medicine: /^(medicine|drug|药品|西药|中成药|成药)/i,
  herb: /^(herb|中药|饮片|草药|中草药)/i,
  supply: /^(suppl|耗材|材料|器械|医疗器械|医用耗材)/i,
};

function readKind(reader: RowReader<StockColumn>, unit: string): ItemKind | null {
  const text = reader.getText('kind');
  if (!text) return ['g', 'kg'].includes(normalizeUnit(unit)) ? 'herb' : 'medicine';
  return (
    ITEM_KINDS.find((kind) => KIND_PATTERNS[kind].test(text)) ??
    reader.addProblem('kind', {
      en: 'Write Medicine, Herb or Supply.',
      zh: '请填写药品、饮片或耗材。',
    })
  );
}

/** The caller sets `price`, which depends on the row's unit. */
function readNewItem(
  reader: RowReader<StockColumn>,
  name: string,
  unitText: string,
): ImportItem | null {
  const { shape } = itemInput;
  const unit = reader.readCell('unit', shape.unit, unitText);
  const kind = readKind(reader, unitText);
  if (!unit || !kind) return null;

  const hasPack = reader.getText('packName') || reader.getText('packSize');
  const item = {
    name,
    kind,
    unit,
    price: '0',
    strength: reader.readOptionalCell('strength', shape.strength),
    maker: reader.readOptionalCell('maker', shape.maker),
    packName: reader.readOptionalCell('packName', shape.packName),
    packSize: reader.readOptionalCell('packSize', shape.packSize),
    reorderLevel: reader.readOptionalCell('reorderLevel', shape.reorderLevel),
    maxDose: reader.readOptionalCell('maxDose', shape.maxDose),
    herbGroup: reader.hasColumn('herbGroup')
      ? reader.readCell('herbGroup', shape.herbGroup)
      : undefined,
  };
  if (hasPack && !(item.packName && item.packSize)) {
    return reader.addProblem('packSize', {
      en: 'Give both the pack and its size, or neither.',
      zh: '整件包装和每件数量须同时填写。',
    });
  }
  // Herbs arrive in kilograms and are prescribed in grams.
  const hasOwnUnitValues = hasPack || item.reorderLevel || item.maxDose;
  const isHerbByKilogram = kind === 'herb' && normalizeUnit(unit) === 'kg' && !hasOwnUnitValues;
  return isHerbByKilogram ? { ...item, ...KILOGRAM_PACK } : item;
}

/** Returns a function that finds a row's item, or plans a new one that later rows then share. */
export function createItemResolver(catalog: readonly ImportItem[]) {
  const itemsByName = new Map<string, ImportItem[]>();
  function registerItem(item: ImportItem) {
    for (const key of new Set(
      [item.name, item.name + (item.strength ?? '')].map(normalizeSearchTerm),
    )) {
      itemsByName.set(key, [...(itemsByName.get(key) ?? []), item]);
    }
  }
  catalog.forEach(registerItem);

  return function resolveItem(reader: RowReader<StockColumn>, name: string, unit: string) {
    const fields = ['strength', 'maker'] as const;
    const isEqual = (item: ImportItem, field: 'strength' | 'maker') =>
      normalizeSearchTerm(item[field] ?? '') === normalizeSearchTerm(reader.getText(field));
    // A blank matches any value, but only of an existing item: a file's own rows differ on purpose.
    const isCompatible = (item: ImportItem) =>
      item.id &&
      fields.every((field) => !item[field] || !reader.getText(field) || isEqual(item, field));

    const namesakes = itemsByName.get(normalizeSearchTerm(name)) ?? [];
    const exactMatches = namesakes.filter((item) => fields.every((field) => isEqual(item, field)));
    const [match, secondMatch] =
      exactMatches.length > 0 ? exactMatches : namesakes.filter(isCompatible);
    if (secondMatch) {
      return reader.addProblem('strength', {
        en: 'Several items have this name. Give the strength or the maker.',
        zh: '有多个同名品项，请填写规格或生产厂家。',
      });
    }
    if (match) return { item: match, isFirstMention: false };

    const item = readNewItem(reader, name, unit);
    if (item) registerItem(item);
    return item && { item, isFirstMention: true };
  };
}
