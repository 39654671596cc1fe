import { batchApi } from '@loquat/domain/pharmacy/batch.api';
import type { Item } from '@loquat/domain/pharmacy/item.api';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import {
  Button,
  Card,
  CheckboxRow,
  Column,
  ConfirmDialog,
  EmptyHint,
  FailureNotice,
  FieldRow,
  FormText,
  Screen,
  ScrollArea,
  SubmitButton,
  SuggestionMenu,
} from '@/components/ui';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useStoredState } from '@/shared/offline/useStoredState';
import { showToast } from '@/shared/toast';
import { goBack } from '@/shared/useRouteParam';
import { DeliveryLine, type DeliveryValues } from '../components/DeliveryLine';
import { ItemDialog } from '../components/ItemDialog';
import { ItemSearch } from '../components/ItemSearch';
import { usePharmacyStrings } from '../locales';
import { useCatalog } from '../services/item.service';

interface DeliveryDraft {
  values: DeliveryValues;
  /** Stored with the draft, so that a retry after a restart cannot receive it twice. */
  idempotencyKey: string;
}

interface DeliveryFormProps {
  storedDraft: DeliveryDraft | null;
  storeDraft: (draft: DeliveryDraft | null) => void;
}

const returnToInventory = () => goBack('/pharmacy');

function DeliveryForm({ storedDraft, storeDraft }: DeliveryFormProps) {
  const t = usePharmacyStrings();
  const common = useCommonStrings();
  const { catalog, itemsById } = useCatalog();
  const suppliers = useApiQuery(batchApi.listSuppliers, {}).data?.items ?? [];
  const scrollRef = useRef<ScrollView>(null);
  const [searchText, setSearchText] = useState('');
  const [dialog, setDialog] = useState<'addItem' | 'discard'>();
  const [{ values: defaultValues, idempotencyKey }] = useState(
    () => storedDraft ?? { values: { supplier: '', lines: [] }, idempotencyKey: randomUUID() },
  );

  function closeDelivery() {
    storeDraft(null);
    returnToInventory();
  }

  const form = useApiForm(batchApi.receive, {
    defaultValues,
    idempotencyKey,
    onSuccess: ({ items }) => {
      closeDelivery();
      const held = items.find((batch) => batch.held);
      showToast(
        held
          ? t('receivedOnHold', { batchNo: held.batchNo, holdReason: held.holdReason })
          : t('received', { count: items.length }),
      );
    },
  });
  const { control, subscribe } = form;
  const { fields: lines, append, remove } = useFieldArray({ control, name: 'lines' });
  const acceptExpired = useController({ control, name: 'acceptExpired' }).field;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => storeDraft({ values, idempotencyKey }),
      }),
    [subscribe, storeDraft, idempotencyKey],
  );

  function addLine(item: Item) {
    append(
      {
        itemId: item.id,
        batchNo: '',
        expiry: '',
        qty: '',
        unitCost: '',
        inPacks: item.packSize !== null,
      },
      { focusName: `lines.${lines.length}.batchNo` },
    );
  }

  return (
    <Screen
      title={t('stockIn')}
      onBack={returnToInventory}
      actions={
        <>
          {lines.length > 0 && (
            <Button variant="bare" label={common('discard')} onPress={() => setDialog('discard')} />
          )}
          <SubmitButton
            form={form}
            icon="check"
            label={t('receive')}
            disabled={lines.length === 0}
          />
        </>
      }
    >
      <FailureNotice error={form.error} />
      {(form.error?.code === 'EXPIRED_BATCH_UNCONFIRMED' || acceptExpired.value) && (
        <CheckboxRow
          label={t('acceptExpired')}
          value={Boolean(acceptExpired.value)}
          onChange={acceptExpired.onChange}
        />
      )}
      <Card flex={1}>
        <ScrollArea ref={scrollRef} gap="lg">
          <FormText
            control={control}
            name="supplier"
            label={t('supplier')}
            suffix={
              <SuggestionMenu
                fieldLabel={t('supplier')}
                suggestions={suppliers}
                onSelect={(supplier) =>
                  form.setValue('supplier', supplier, { shouldValidate: true })
                }
              />
            }
          />
          {lines.map((line, index) => (
            <DeliveryLine
              key={line.id}
              control={control}
              index={index}
              item={itemsById.get(line.itemId)}
              onRemove={remove}
            />
          ))}
          <FieldRow>
            <Column basis={260}>
              <ItemSearch
                onQueryChange={setSearchText}
                items={catalog.data?.items ?? []}
                onSelect={addLine}
                onResultsLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}
              />
            </Column>
            <Button
              needsServer
              icon="plus"
              label={t('addItem')}
              onPress={() => setDialog('addItem')}
            />
          </FieldRow>
          {lines.length === 0 && <EmptyHint icon="truck" text={t('emptyDelivery')} />}
        </ScrollArea>
      </Card>
      {dialog === 'addItem' && (
        <ItemDialog
          initialName={searchText}
          onSaved={addLine}
          onClose={() => setDialog(undefined)}
        />
      )}
      {dialog === 'discard' && (
        <ConfirmDialog
          title={common('discardQuestion')}
          confirm={{ label: common('discard'), onPress: closeDelivery }}
          onClose={() => setDialog(undefined)}
        />
      )}
    </Screen>
  );
}

export function StockInScreen() {
  const [storedDraft, storeDraft] = useStoredState<DeliveryDraft>('delivery');
  return storedDraft === undefined ? null : (
    <DeliveryForm storedDraft={storedDraft} storeDraft={storeDraft} />
  );
}
