import { Badge } from '@/components/ui';
import { usePatientStrings } from '../locales';

export function AllergyBadge({ allergies }: { allergies: string }) {
  const t = usePatientStrings();
  if (!allergies) return <Badge label={t('noAllergy')} />;
  return <Badge tone="error" icon="alert-triangle" label={t('allergy', { allergies })} />;
}
