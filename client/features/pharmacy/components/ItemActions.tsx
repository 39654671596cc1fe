import { formatQuantity } from '@loquat/domain/common/formatting';
import type { Batch } from '@loquat/domain/pharmacy/batch.api';
import { itemApi, type Item } from '@loquat/domain/pharmacy/item.api';
import { stockApi } from '@loquat/domain/pharmacy/stock.api';
import { useState } from 'react';
import {
  Button,
  ConfirmWriteDialog,
  FailureNotice,
  FormDialog,
  FormNumber,
  FormText,
} from '@/components/ui';
import { RequestFailure } from '@/shared/api/RequestFailure';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails } from '@/shared/i18n/useFormat';
import { showToast } from '@/shared/toast';
import { goBack } from '@/shared/useRouteParam';
import { usePharmacyStrings } from '../locales';
import { RemoveStockDialog } from './BatchDialogs';
import { ItemDialog } from './ItemDialog';

function UseItemDialog({ item, onClose }: { item: Item; onClose: () => void }) {
  const t = usePharmacyStrings();
  const common = useCommonStrings();
  const form = useApiForm(stockApi.useItem, {
    defaultValues: { itemId: item.id, qty: '', reason: '' },
    onSuccess: ({ items: picks }) => {
      onClose();
      showToast(
        t('takenFrom', {
          batches: joinDetails(
            ...picks.map(({ batchNo, qty }) => `${batchNo} × ${formatQuantity(qty, item.unit)}`),
          ),
        }),
      );
    },
  });
  return (
    <FormDialog title={t('recordUse')} form={form} onClose={onClose}>
      <FormNumber
        control={form.control}
        name="qty"
        label={t('quantity')}
        suffix={item.unit}
        autoFocus
      />
      <FormText control={form.control} name="reason" label={common('reason')} />
    </FormDialog>
  );
}

export function ItemActions({ item, stockedBatch }: { item: Item; stockedBatch?: Batch }) {
  const t = usePharmacyStrings();
  const common = useCommonStrings();
  const [dialog, setDialog] = useState<'edit' | 'use' | 'delete' | 'writeOff'>();
  const onClose = () => setDialog(undefined);
  return (
    <>
      <Button
        variant="bare"
        needsServer
        icon="trash-2"
        label={common('delete')}
        onPress={() => setDialog('delete')}
      />
      <Button
        needsServer
        icon="minus-circle"
        label={t('recordUse')}
        onPress={() => setDialog('use')}
      />
      <Button
        variant="primary"
        needsServer
        icon="edit-2"
        label={common('edit')}
        onPress={() => setDialog('edit')}
      />

      {dialog === 'edit' && <ItemDialog item={item} onClose={onClose} />}
      {dialog === 'use' && <UseItemDialog item={item} onClose={onClose} />}
      {dialog === 'writeOff' && stockedBatch && (
        <RemoveStockDialog
          batch={stockedBatch}
          action="writeOff"
          onClose={() => setDialog('delete')}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmWriteDialog
          title={t('deleteItem', { name: item.name })}
          message={t('deleteItemHint')}
          confirmLabel={common('delete')}
          endpoint={itemApi.delete}
          input={{ id: item.id }}
          disabled={Boolean(stockedBatch)}
          onSuccess={() => goBack('/pharmacy')}
          onClose={onClose}
        >
          {stockedBatch && (
            <FailureNotice error={new RequestFailure('ITEM_HAS_STOCK')}>
              <Button label={t('writeOff')} onPress={() => setDialog('writeOff')} />
            </FailureNotice>
          )}
        </ConfirmWriteDialog>
      )}
    </>
  );
}
