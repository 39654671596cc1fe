import type { Day } from '@loquat/domain/common/days';
import type { EndpointInput } from '@loquat/domain/common/endpoint';
import { followUpApi } from '@loquat/domain/follow-ups/followUp.api';
import type { PatientSummary } from '@loquat/domain/patients/patient.api';
import { hasRole } from '@loquat/domain/staff/permissions';
import { useController, type Control } from 'react-hook-form';
import { FieldRow, FormDialog, FormNumber, FormText } from '@/components/ui';
import { FormPatient } from '@/features/patients/components/PatientSearch';
import { DoctorChips } from '@/features/staff/components/DoctorChips';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useFollowUpStrings } from '../locales';
import { DueDayField } from './DueDayField';

interface FollowUpFieldsProps {
  control: Control<EndpointInput<typeof followUpApi.create>>;
  medicineEndDay?: Day;
}

export function FollowUpFields({ control, medicineEndDay }: FollowUpFieldsProps) {
  const t = useFollowUpStrings();
  return (
    <>
      <DueDayField control={control} name="due" medicineEndDay={medicineEndDay} />
      <FieldRow>
        <FormText basis={260} control={control} name="note" label={t('note')} />
        <FormNumber
          basis={120}
          control={control}
          name="repeatDays"
          label={t('repeatDays')}
          suffix={t('dayUnit')}
          hint={t('repeatHint')}
        />
      </FieldRow>
    </>
  );
}

export function NewFollowUpDialog({
  patient,
  onClose,
}: {
  patient?: PatientSummary;
  onClose: () => void;
}) {
  const t = useFollowUpStrings();
  const { staff } = useStaffSession();
  const form = useApiForm(followUpApi.create, {
    defaultValues: {
      patientId: patient?.id,
      doctorId: hasRole(staff, 'doctor') ? staff.id : null,
      due: '',
      note: '',
    },
    onSuccess: onClose,
  });
  const { control } = form;
  const doctorField = useController({ control, name: 'doctorId' }).field;
  return (
    <FormDialog title={t('add')} form={form} onClose={onClose}>
      <FormPatient control={control} name="patientId" initialPatient={patient}>
        <DoctorChips value={doctorField.value} onChange={doctorField.onChange} />
        <FollowUpFields control={control} />
      </FormPatient>
    </FormDialog>
  );
}
