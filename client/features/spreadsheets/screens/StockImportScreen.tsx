import { formatQuantity } from '@loquat/domain/common/formatting';
import { isExpired } from '@loquat/domain/pharmacy/expiry';
import { STOCK_COLUMNS } from '@loquat/domain/spreadsheets/columns';
import { importApi, type StockRow } from '@loquat/domain/spreadsheets/spreadsheet.api';
import { useState } from 'react';
import { Badge, CheckboxRow, TextField } from '@/components/ui';
import { usePharmacyStrings } from '@/features/pharmacy/locales';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { ImportWorkflow } from '../components/ImportWorkflow';
import { useSpreadsheetStrings } from '../locales';

const STOCK_ENDPOINTS = {
  preview: importApi.previewStock,
  check: importApi.checkStock,
  confirm: importApi.importStock,
};

export function StockImportScreen() {
  const t = useSpreadsheetStrings();
  const pharmacy = usePharmacyStrings();
  const { formatDay, formatMoney } = useFormat();
  const { today } = useStaffSession();
  const [supplier, setSupplier] = useState('');
  const [acceptExpired, setAcceptExpired] = useState(false);

  function describeRow({ batchNo, expiry, qty, unit, unitCost, isNewItem, kind, price }: StockRow) {
    const formatUnitPrice = (value: string) => `${formatMoney(value)}/${unit ?? '?'}`;
    return {
      summary: joinDetails(
        batchNo && pharmacy('batchNamed', { batchNo }),
        expiry && formatDay(expiry),
        qty && formatQuantity(qty, unit ?? ''),
        unitCost && formatUnitPrice(unitCost),
      ),
      badge: isNewItem && kind && price && (
        <Badge
          tone="info"
          label={t('newItem', {
            kind: pharmacy(kind).toLowerCase(),
            price: formatUnitPrice(price),
          })}
        />
      ),
    };
  }

  return (
    <ImportWorkflow
      title={t('importStock')}
      hint={t('stockHint')}
      backHref="/pharmacy"
      columns={STOCK_COLUMNS}
      endpoints={STOCK_ENDPOINTS}
      options={{ supplier, acceptExpired }}
      describeRow={describeRow}
      renderOptions={(rows) => (
        <>
          <TextField
            label={pharmacy('supplier')}
            maxLength={100}
            value={supplier}
            onChangeText={setSupplier}
          />
          {rows.some(({ expiry }) => expiry && isExpired(expiry, today)) && (
            <CheckboxRow
              label={pharmacy('acceptExpired')}
              value={acceptExpired}
              onChange={setAcceptExpired}
            />
          )}
        </>
      )}
    />
  );
}
