import type { ErrorDefinitions } from '../common/errorDefinition';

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
      const en = shortages.map((row) => `${row.name} is short by ${row.shortage} ${row.unit}`);
      const zh = shortages.map((row) => `${row.name}缺 ${row.shortage} ${row.unit}`);
      return { en: `Insufficient stock: ${en.join('; ')}.`, zh: `库存不足：${zh.join('；')}。` };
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
