import { Decimal } from '../common/decimal';

/** Converts a quantity and a cost given per pack to the item's own unit. */
export function convertPacksToUnits(packs: { qty: string; unitCost: string }, packSize: string) {
  return {
    qty: new Decimal(packs.qty).times(packSize).toFixed(),
    unitCost: new Decimal(packs.unitCost).div(packSize).toDecimalPlaces(4).toFixed(),
  };
}
