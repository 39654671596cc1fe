import type { LocalizedText } from '../common/language';
import type { ItemKind } from './item.api';
import type { StockMoveType } from './stock.api';

export const ITEM_KIND_LABELS: Record<ItemKind, LocalizedText> = {
  medicine: { en: 'Medicine', zh: '药品' },
  herb: { en: 'Herb', zh: '饮片' },
  supply: { en: 'Supply', zh: '耗材' },
};

export const STOCK_MOVE_LABELS: Record<StockMoveType, LocalizedText> = {
  in: { en: 'Received', zh: '入库' },
  dispense: { en: 'Dispensed', zh: '发药' },
  use: { en: 'Used', zh: '领用' },
  adjust: { en: 'Adjusted', zh: '调整' },
  expire: { en: 'Written off', zh: '过期报损' },
  return: { en: 'Returned', zh: '退货' },
  undo: { en: 'Dispense undone', zh: '撤销发药' },
};
