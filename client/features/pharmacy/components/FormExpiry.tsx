import { expiryField } from '@loquat/domain/pharmacy/expiryField';
import { useWatch, type FieldValues } from 'react-hook-form';
import { Column, FormText, Row, type Bound } from '@/components/ui';
import { usePharmacyStrings } from '../locales';
import { ExpiryBadge } from './ExpiryBadge';

/** Takes the expiry as the box prints it, and shows it back as it was read. */
export function FormExpiry<Values extends FieldValues>(binding: Bound<Values>) {
  const t = usePharmacyStrings();
  const expiry = expiryField.safeParse(useWatch(binding)).data;
  return (
    <Column basis={180} gap="xs">
      <FormText
        {...binding}
        label={t('expiry')}
        placeholder={t('expiryExample')}
        keyboardType="numbers-and-punctuation"
      />
      {expiry && (
        <Row>
          <ExpiryBadge expiry={expiry} />
        </Row>
      )}
    </Column>
  );
}
