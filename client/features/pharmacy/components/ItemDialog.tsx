import { HERB_GROUPS, suggestHerbGroup } from '@loquat/domain/pharmacy/herbGroups';
import { ITEM_KINDS, itemApi, type Item } from '@loquat/domain/pharmacy/item.api';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import {
  FieldRow,
  FormChoice,
  FormDialog,
  FormNumber,
  FormSelect,
  FormText,
  SuggestionMenu,
  toOptions,
} from '@/components/ui';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useLanguage } from '@/shared/i18n/i18n';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { COMMON_UNITS, usePharmacyStrings } from '../locales';

interface ItemDialogProps {
  item?: Item;
  initialName?: string;
  onSaved?: (item: Item) => void;
  onClose: () => void;
}

export function ItemDialog({ item, initialName = '', onSaved, onClose }: ItemDialogProps) {
  const t = usePharmacyStrings();
  const common = useCommonStrings();
  const language = useLanguage();
  const { clinic } = useStaffSession();
  const form = useApiForm(item ? itemApi.update : itemApi.create, {
    defaultValues: item ?? {
      name: initialName,
      kind: 'medicine',
      unit: '',
      price: '',
      reorderLevel: clinic.defaultReorderLevel,
    },
    onSuccess: (saved) => {
      onClose();
      onSaved?.(saved);
    },
  });
  const { control } = form;
  const [name = '', kind, unit = '', herbGroup] = useWatch({
    control,
    name: ['name', 'kind', 'unit', 'herbGroup'],
  });
  const { getValues, setValue } = form;
  useEffect(() => {
    if (kind !== 'herb' || getValues('unit')) return;
    setValue('unit', 'g');
    setValue('packName', 'kg');
    setValue('packSize', '1000');
  }, [kind, getValues, setValue]);
  // Until a group is chosen, the server applies this same suggestion.
  const blankGroupLabel = (herbGroup === undefined && suggestHerbGroup(name)) || common('none');
  const field = { control, basis: 150 };

  return (
    <FormDialog title={item?.name ?? t('addItem')} form={form} onClose={onClose}>
      <FormChoice
        control={control}
        name="kind"
        label={t('kind')}
        options={toOptions(ITEM_KINDS, t)}
      />
      <FieldRow>
        <FormText {...field} basis={300} name="name" label={t('itemName')} autoFocus={!item} />
        <FormText {...field} name="strength" label={t('strength')} />
      </FieldRow>
      <FieldRow>
        <FormText
          {...field}
          name="unit"
          label={t('unit')}
          autoCapitalize="none"
          suffix={
            <SuggestionMenu
              fieldLabel={t('unit')}
              suggestions={COMMON_UNITS[language]}
              onSelect={(value) => form.setValue('unit', value, { shouldValidate: true })}
            />
          }
        />
        <FormNumber {...field} name="price" label={t('price')} suffix={unit && `/${unit}`} />
        <FormNumber {...field} name="reorderLevel" label={t('reorderLevel')} suffix={unit} />
        <FormText
          {...field}
          name="packName"
          label={t('packName')}
          placeholder={kind === 'herb' ? 'kg' : t('packNameExample')}
          autoCapitalize="none"
        />
        <FormNumber {...field} name="packSize" label={t('packSize')} suffix={unit} />
        <FormNumber {...field} name="maxDose" label={t('maxDose')} suffix={unit} />
      </FieldRow>
      <FieldRow>
        <FormText {...field} name="maker" label={t('maker')} />
        {kind === 'herb' && (
          <FormSelect
            {...field}
            name="herbGroup"
            label={t('herbGroup')}
            hint={t('herbGroupHint')}
            placeholder={blankGroupLabel}
            options={[{ value: '', label: common('none') }, ...toOptions(HERB_GROUPS, String)]}
          />
        )}
      </FieldRow>
    </FormDialog>
  );
}
