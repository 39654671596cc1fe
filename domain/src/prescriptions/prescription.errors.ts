import type { ErrorDefinitions } from '../common/errorDefinition';

export const prescriptionErrors = {
  PRESCRIPTION_NOT_PENDING: {
    status: 409,
    text: { en: 'This prescription is no longer waiting.', zh: '该处方已不在待发药状态。' },
  },
  PRESCRIPTION_NOT_REPLACEABLE: {
    status: 409,
    text: {
      en: 'This prescription was already dispensed, reissued or dismissed.',
      zh: '该处方已发药、重开或忽略。',
    },
  },
  PICK_LIST_CHANGED: {
    status: 409,
    text: {
      en: 'The batches to take have changed. Check the new list, then dispense again.',
      zh: '应取批次已变化，请核对新的清单后再发药。',
    },
  },
  UNDO_NOT_POSSIBLE: {
    status: 409,
    text: { en: "Only today's dispenses can be undone, once.", zh: '仅当天的发药可撤销一次。' },
  },
  ITEM_DELETED: {
    status: 409,
    text: ({ name }: { itemId: string; name: string }) => ({
      en: `${name} has been deleted from the inventory.`,
      zh: `${name}已从库存中删除。`,
    }),
  },
} satisfies ErrorDefinitions;
