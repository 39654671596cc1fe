import type { Batch } from '@loquat/domain/pharmacy/batch.api';
import { isExpired } from '@loquat/domain/pharmacy/expiry';
import { useState } from 'react';
import { ActionMenu, Button, Row } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/scales';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useLayout } from '@/shared/theme';
import { usePharmacyStrings } from '../locales';
import { RecipientsDialog, RemoveStockDialog, UpdateBatchDialog } from './BatchDialogs';

type ActionName = 'writeOff' | 'returnToSupplier' | 'hold' | 'release' | 'correct' | 'recipients';

function BatchActions({ batch }: { batch: Batch }) {
  const t = usePharmacyStrings();
  const common = useCommonStrings();
  const { today, isAllowed } = useStaffSession();
  const { isWide } = useLayout();
  const [action, setAction] = useState<ActionName>();
  if (!isAllowed('manageStock')) return null;

  const createAction = (name: ActionName) => ({
    label: t(name),
    needsServer: true,
    onPress: () => setAction(name),
  });
  const hasStock = batch.qtyOnHand !== '0';
  const stockActions: ActionName[] = hasStock ? ['writeOff', 'returnToSupplier'] : [];
  const actionNames: ActionName[] = [
    ...stockActions,
    batch.held ? 'release' : 'hold',
    'correct',
    'recipients',
  ];
  const dialogProps = { batch, onClose: () => setAction(undefined) };

  return (
    <Row gap="none">
      {isWide && hasStock && isExpired(batch.expiry, today) && (
        <Button {...createAction('writeOff')} />
      )}
      <ActionMenu
        label={common('actionsFor', { name: t('batchNamed', { batchNo: batch.batchNo }) })}
        actions={actionNames.map(createAction)}
      />
      {(action === 'writeOff' || action === 'returnToSupplier') && (
        <RemoveStockDialog {...dialogProps} action={action} />
      )}
      {(action === 'hold' || action === 'release' || action === 'correct') && (
        <UpdateBatchDialog {...dialogProps} action={action} />
      )}
      {action === 'recipients' && <RecipientsDialog {...dialogProps} />}
    </Row>
  );
}

export function useBatchActionsColumn() {
  const width = useLayout().isWide ? 140 : MIN_TOUCH_SIZE;
  return {
    title: '',
    width,
    alignRight: true,
    render: (batch: Batch) => <BatchActions batch={batch} />,
  };
}
