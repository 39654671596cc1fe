import type { EndpointInput } from '@loquat/domain/common/endpoint';
import { formatQuantity } from '@loquat/domain/common/formatting';
import type { batchApi } from '@loquat/domain/pharmacy/batch.api';
import type { Item } from '@loquat/domain/pharmacy/item.api';
import { formatItemLabel } from '@loquat/domain/pharmacy/itemLabel';
import { memo } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import {
  Column,
  FieldRow,
  FormChoice,
  FormNumber,
  FormText,
  IconButton,
  ListRow,
} from '@/components/ui';
import { useCommonStrings } from '@/shared/i18n/locales';
import { usePharmacyStrings } from '../locales';
import { FormExpiry } from './FormExpiry';

export type DeliveryValues = EndpointInput<typeof batchApi.receive>;

interface DeliveryLineProps {
  control: Control<DeliveryValues>;
  index: number;
  item: Item | undefined;
  onRemove: (index: number) => void;
}

export const DeliveryLine = memo(function DeliveryLine({
  control,
  index,
  item,
  onRemove,
}: DeliveryLineProps) {
  const t = usePharmacyStrings();
  const common = useCommonStrings();
  const inPacks = useWatch({ control, name: `lines.${index}.inPacks` });
  const name = item ? formatItemLabel(item) : '–';
  const unit = (inPacks ? item?.packName : item?.unit) ?? '';
  return (
    <Column>
      <ListRow title={name} subtitle={item?.maker}>
        {item?.packSize && (
          <FormChoice
            hideLabel
            control={control}
            name={`lines.${index}.inPacks`}
            label={t('unit')}
            options={[
              {
                value: true,
                label: `${item.packName} (${formatQuantity(item.packSize, item.unit)})`,
              },
              { value: false, label: item.unit },
            ]}
          />
        )}
        <IconButton
          icon="x"
          label={common('removeNamed', { name })}
          onPress={() => onRemove(index)}
        />
      </ListRow>
      <FieldRow>
        <FormText
          basis={120}
          control={control}
          name={`lines.${index}.batchNo`}
          label={t('batchNo')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormExpiry control={control} name={`lines.${index}.expiry`} />
        <FormNumber
          basis={130}
          control={control}
          name={`lines.${index}.qty`}
          label={t('quantity')}
          suffix={unit}
        />
        <FormNumber
          basis={130}
          control={control}
          name={`lines.${index}.unitCost`}
          label={t('unitCost')}
          suffix={`/${unit}`}
        />
      </FieldRow>
    </Column>
  );
});
