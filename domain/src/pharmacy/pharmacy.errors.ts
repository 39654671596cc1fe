import type { ErrorDefinitions } from '../common/errorDefinition';
import { formatQuantity } from '../common/formatting';

interface Shortage {
  itemId: string;
  name: string;
  unit: string;
  shortage: string;
}

export const pharmacyErrors = {
  INSUFFICIENT_STOCK: {
    status: 409,
    text: ({ shortages }: { shortages: Shortage[] }) => {
      const en = shortages.map(
        (row) => `${row.name} is short by ${formatQuantity(row.shortage, row.unit)}`,
      );
      const zh = shortages.map((row) => `${row.name}缺 ${row.shortage} ${row.unit}`);
      return { en: `Insufficient stock: ${en.join('; ')}.`, zh: `库存不足：${zh.join('；')}。` };
    },
  },
  ITEM_HAS_STOCK: {
    status: 409,
    text: {
      en: 'This item still has stock. Write it off first.',
      zh: '该品种仍有库存，请先报损。',
    },
  },
  ITEM_UNIT_FIXED: {
    status: 409,
    text: {
      en: 'The unit cannot change once the item has moved or been prescribed.',
      zh: '已有出入库或处方记录，不能修改单位。',
    },
  },
  BATCH_NOT_USABLE: {
    status: 409,
    text: { en: 'This batch is expired or on hold.', zh: '该批次已过期或已暂停使用。' },
  },
  BATCH_MOVED_SINCE_COUNT: {
    status: 409,
    text: {
      en: 'This batch has moved since it was counted. Count it again.',
      zh: '盘点后该批次库存已变动，请重新盘点。',
    },
  },
  EXPIRED_BATCH_UNCONFIRMED: {
    status: 409,
    text: ({ batchNumbers }: { batchNumbers: string[] }) => ({
      en: `Already expired: batch ${batchNumbers.join(', ')}.`,
      zh: `批号 ${batchNumbers.join('、')} 已过期。`,
    }),
  },
} satisfies ErrorDefinitions;
