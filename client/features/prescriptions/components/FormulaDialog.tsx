import { searchRows } from '@loquat/domain/common/search';
import {
  formulaApi,
  type Formula,
  type FormulaPrescription,
} from '@loquat/domain/prescriptions/formula.api';
import type { PrescriptionDraft } from '@loquat/domain/visits/draft';
import { useState } from 'react';
import {
  Button,
  ConfirmWriteDialog,
  Dialog,
  FormText,
  getId,
  IconButton,
  ListRow,
  QueryList,
  Row,
  SearchField,
  SubmitButton,
} from '@/components/ui';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useCommonStrings } from '@/shared/i18n/locales';
import { showToast } from '@/shared/toast';
import { usePrescriptionFormat } from '../hooks/usePrescriptionFormat';
import { usePrescriptionStrings } from '../locales';

interface FormulaDialogProps {
  draft?: PrescriptionDraft;
  onApply: (prescription: FormulaPrescription) => void;
  onClose: () => void;
}

export function FormulaDialog({ draft, onApply, onClose }: FormulaDialogProps) {
  const t = usePrescriptionStrings();
  const common = useCommonStrings();
  const { formatContents } = usePrescriptionFormat();
  const formulas = useApiQuery(formulaApi.list, {});
  const [search, setSearch] = useState('');
  const [formulaToDelete, setFormulaToDelete] = useState<Formula>();
  const form = useApiForm(formulaApi.create, {
    defaultValues: { name: '', prescription: draft },
    onSuccess: () => {
      onClose();
      showToast(common('saved'));
    },
  });
  const canSave = formulaApi.create.input.shape.prescription.safeParse(draft).success;
  const data =
    formulas.data && search ? { items: searchRows(formulas.data.items, search) } : formulas.data;

  return (
    <Dialog hasList title={t('formulas')} error={form.error} onClose={onClose}>
      <SearchField label={common('search')} value={search} onChangeText={setSearch} />
      <QueryList
        query={{ ...formulas, data }}
        getKey={getId}
        empty={{ icon: 'bookmark', text: t('noFormulas') }}
        renderRow={(formula) => (
          <ListRow title={formula.name} subtitle={formatContents(formula.prescription)}>
            <IconButton
              icon="trash-2"
              label={common('removeNamed', { name: formula.name })}
              onPress={() => setFormulaToDelete(formula)}
            />
            <Button
              variant="primary"
              label={t('apply')}
              onPress={() => {
                onApply(formula.prescription);
                onClose();
              }}
            />
          </ListRow>
        )}
      />
      {canSave && (
        <Row align="flex-end">
          <FormText flex={1} control={form.control} name="name" label={t('formulaName')} />
          <SubmitButton form={form} variant="outlined" />
        </Row>
      )}
      {formulaToDelete && (
        <ConfirmWriteDialog
          title={common('removeNamed', { name: formulaToDelete.name })}
          confirmLabel={common('delete')}
          endpoint={formulaApi.delete}
          input={{ id: formulaToDelete.id }}
          onClose={() => setFormulaToDelete(undefined)}
        />
      )}
    </Dialog>
  );
}
