import { GENDER_LABELS } from '@loquat/domain/patients/labels';
import { GENDERS, type patientInput } from '@loquat/domain/patients/patient.api';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { FieldRow, FormChoice, FormDate, FormNumber, FormText, toOptions } from '@/components/ui';
import { useLanguage } from '@/shared/i18n/i18n';
import { usePatientStrings } from '../locales';

type PatientValues = Partial<z.input<typeof patientInput>>;

export function PatientFields<Values extends PatientValues>(props: {
  control: Control<Values>;
  autoFocus?: boolean;
}) {
  const t = usePatientStrings();
  const language = useLanguage();
  const control = props.control as unknown as Control<PatientValues>;
  return (
    <>
      <FieldRow>
        <FormText
          basis={180}
          control={control}
          name="name"
          label={t('name')}
          autoFocus={props.autoFocus}
        />
        <FormText basis={180} control={control} name="phone" label={t('phone')} inputMode="tel" />
      </FieldRow>
      <FormChoice
        control={control}
        name="gender"
        label={t('gender')}
        options={toOptions(GENDERS, (gender) => GENDER_LABELS[gender][language])}
      />
      <FieldRow>
        <FormDate basis={180} control={control} name="birthDate" label={t('birthDate')} />
        <FormNumber basis={180} control={control} name="ageYears" label={t('ageYears')} />
      </FieldRow>
      <FormText control={control} name="allergies" label={t('allergies')} />
      <FieldRow>
        <FormText basis={180} control={control} name="address" label={t('address')} />
        <FormText
          basis={180}
          control={control}
          name="insuranceNumber"
          label={t('insuranceNumber')}
        />
      </FieldRow>
    </>
  );
}
