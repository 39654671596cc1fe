import type { Patient } from './patient.api';

/** The surviving profile wins. The duplicate fills its blanks, and both allergy texts are kept. */
export function mergeProfiles(survivor: Patient, duplicate: Patient) {
  const dated = [survivor, duplicate].filter((patient) => patient.birthDate);
  const birthSource = dated.find((patient) => !patient.birthDateEstimated) ?? dated[0] ?? survivor;
  return {
    phone: survivor.phone ?? duplicate.phone,
    gender: survivor.gender === 'unknown' ? duplicate.gender : survivor.gender,
    birthDate: birthSource.birthDate,
    birthDateEstimated: birthSource.birthDateEstimated,
    address: survivor.address || duplicate.address,
    insuranceNumber: survivor.insuranceNumber || duplicate.insuranceNumber,
    channelOpenId: survivor.channelOpenId ?? duplicate.channelOpenId,
    allergies: [...new Set([survivor.allergies, duplicate.allergies])].filter(Boolean).join('; '),
  };
}
