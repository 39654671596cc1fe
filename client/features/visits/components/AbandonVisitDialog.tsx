import { visitApi } from '@loquat/domain/visits/visit.api';
import { ConfirmWriteDialog } from '@/components/ui';
import { useLanguage } from '@/shared/i18n/i18n';
import { useVisitStrings } from '../locales';
import { useHasUnsentDraft } from '../services/draft.service';

interface AbandonVisitDialogProps {
  visitId: string;
  onAbandoned?: () => void;
  onClose: () => void;
}

export function AbandonVisitDialog({ visitId, onAbandoned, onClose }: AbandonVisitDialogProps) {
  const t = useVisitStrings();
  return (
    <ConfirmWriteDialog
      title={t('abandon')}
      message={t('abandonHint')}
      confirmLabel={t('abandon')}
      endpoint={visitApi.abandon}
      input={{ id: visitId, language: useLanguage() }}
      disabled={useHasUnsentDraft(visitId)}
      onSuccess={onAbandoned}
      onClose={onClose}
    />
  );
}
