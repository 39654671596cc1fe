import type { ErrorDefinitions } from '../common/errorDefinition';

export const prescriptionErrors = {
  PRESCRIPTION_NOT_PENDING: {
    status: 409,
    text: { en: 'This prescription is no longer waiting.', zh: '该处方已不在待发药状态。' },
  },
  ITEM_DELETED: {
    status: 409,
    text: ({ name }: { itemId: string; name: string }) => ({
      en: `${name} has been deleted from the inventory.`,
      zh: `${name}已从库存中删除。`,
    }),
  },
} satisfies ErrorDefinitions;
