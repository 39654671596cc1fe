import { normalizeSearchTerm } from '../common/search';
import { itemInput, type ItemInput, type ItemKind } from '../pharmacy/item.api';
import { formatItemLabel } from '../pharmacy/itemLabel';
import type { StockColumn } from './columns';
import { readPackContents } from './packContents';
import type { RowReader } from './rowReader';
import { normalizeUnit } from './units';

/** An existing item, or one that the import would create, which has no `id` yet. */
export type ImportItem = ItemInput & { id?: string };

/** In order of precedence: 中药制剂 is a medicine, and 中药 alone a herb. */
const KIND_PATTERNS: [ItemKind, RegExp][] = [
  ['medicine', /^(medicine|drug|rx|药品)|otc|西药|成药|制剂|处方药|化学药|抗生素|生物制品/i],
  ['herb', /^(herb|中药)|饮片|草药/i],
  ['supply', /^suppl|耗材|材料|器械/i],
];

const TEXTS = {
  kind: { en: 'Write Medicine, Herb or Supply.', zh: '请填写药品、饮片或耗材。' },
  incompletePack: {
    en: 'Give both the pack and its size, or neither.',
    zh: '大包装单位和包装数量须同时填写。',
  },
  unknownContents: {
    en: 'Doses will be in whole packs. To dose by the piece, end the strength with the count, such as 0.25 g × 24 capsules.',
    zh: '将按整包装开方。如需拆零，请在规格末尾写明数量，如 0.25g*24粒。',
  },
  ambiguousItem: {
    en: 'Several items have this name. Give the exact strength and maker of one.',
    zh: '有多个同名品种，请填写其中一个的规格和生产厂家。',
  },
  describeNamesake: (label: string) => ({
    en: `Added beside ${label}, whose strength or maker differs.`,
    zh: `与已有的“${label}”规格或厂家不同，将另建品种。`,
  }),
};

function readKind(reader: RowReader<StockColumn>, unit: string): ItemKind | null {
  const text = reader.getText('kind');
  if (!text) return normalizeUnit(unit) === 'g' ? 'herb' : 'medicine';
  const [kind] = KIND_PATTERNS.find(([, pattern]) => pattern.test(text)) ?? [];
  return kind ?? reader.addProblem('kind', TEXTS.kind);
}

/** The caller sets `price`, which depends on the row's unit. */
function readNewItem(
  reader: RowReader<StockColumn>,
  name: string,
  rowUnit: string,
): ImportItem | null {
  const { shape } = itemInput;
  const packText = reader.getText('packName');
  const hasPack = Boolean(packText || reader.getText('packSize')) && packText !== rowUnit;
  // These columns are in the item's own unit, so the row's unit must be that one.
  const isInOwnUnit = hasPack || reader.getText('reorderLevel') || reader.getText('maxDose');
  const contents = isInOwnUnit ? null : readPackContents(reader.getText('strength'), rowUnit);
  if (!isInOwnUnit && !contents && ['盒', 'box'].includes(normalizeUnit(rowUnit))) {
    reader.notices.push(TEXTS.unknownContents);
  }

  const unit = reader.readCell('unit', shape.unit, rowUnit);
  const kind = readKind(reader, contents?.unit ?? rowUnit);
  if (!unit || !kind) return null;

  const packName = hasPack ? reader.readOptionalCell('packName', shape.packName) : undefined;
  const packSize = hasPack ? reader.readOptionalCell('packSize', shape.packSize) : undefined;
  if (hasPack && !(packName && packSize))
    return reader.addProblem('packSize', TEXTS.incompletePack);
  return {
    name,
    kind,
    unit,
    packName,
    packSize,
    price: '0',
    strength: reader.readOptionalCell('strength', shape.strength),
    maker: reader.readOptionalCell('maker', shape.maker),
    reorderLevel: reader.readOptionalCell('reorderLevel', shape.reorderLevel),
    maxDose: reader.readOptionalCell('maxDose', shape.maxDose),
    herbGroup: reader.hasColumn('herbGroup')
      ? reader.readCell('herbGroup', shape.herbGroup)
      : undefined,
    ...contents,
  };
}

function findMatchingItems(
  namesakes: ImportItem[],
  reader: RowReader<StockColumn>,
  rowUnit: string,
) {
  const strengthText = reader.getText('strength');
  const strengths = [
    strengthText,
    readPackContents(strengthText, rowUnit)?.strength ?? strengthText,
  ].map(normalizeSearchTerm);
  const rowMaker = normalizeSearchTerm(reader.getText('maker'));
  const candidates = namesakes.map((item) => ({
    item,
    hasSameStrength: strengths.includes(normalizeSearchTerm(item.strength ?? '')),
    maker: normalizeSearchTerm(item.maker ?? ''),
  }));

  const exact = candidates.filter(
    ({ hasSameStrength, maker }) => hasSameStrength && maker === rowMaker,
  );
  // A blank or a short form matches only an existing item: a file's own rows differ on purpose.
  const compatible = candidates.filter(
    ({ item, hasSameStrength, maker }) =>
      item.id &&
      (hasSameStrength || !item.strength || !strengthText) &&
      (rowMaker.includes(maker) || maker.includes(rowMaker)),
  );
  return (exact.length > 0 ? exact : compatible).map(({ item }) => item);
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

  return function resolveItem(reader: RowReader<StockColumn>, name: string, rowUnit: string) {
    const namesakes = itemsByName.get(normalizeSearchTerm(name)) ?? [];
    const [match, secondMatch] = findMatchingItems(namesakes, reader, rowUnit);
    if (secondMatch) return reader.addProblem('strength', TEXTS.ambiguousItem);
    if (match) return { item: match, isFirstMention: false };

    if (namesakes[0]?.id)
      reader.notices.push(
        TEXTS.describeNamesake(formatItemLabel({ name, strength: namesakes[0].strength ?? '' })),
      );
    const item = readNewItem(reader, name, rowUnit);
    if (item) registerItem(item);
    return item && { item, isFirstMention: true };
  };
}
