import { describeIssue } from '@loquat/domain/common/validationMessages';
import { prescriptionInput } from '@loquat/domain/prescriptions/prescription.schema';
import type { PrescriptionDraft } from '@loquat/domain/visits/draft';
import { IconButton, Row, SuggestionMenu, SELECT_ON_FOCUS, TextField } from '@/components/ui';
import { useLanguage } from '@/shared/i18n/i18n';
import { useCommonStrings } from '@/shared/i18n/locales';
import { COMMON_USAGES, usePrescriptionStrings } from '../locales';

export function HerbalFields({
  draft,
  onChange,
}: {
  draft: PrescriptionDraft;
  onChange: (draft: PrescriptionDraft) => void;
}) {
  const t = usePrescriptionStrings();
  const common = useCommonStrings();
  const language = useLanguage();
  const { data: packetCount = 0, error } = prescriptionInput.shape.packets.safeParse(
    draft.packets,
    { reportInput: true },
  );
  const issue = error?.issues[0];
  const setPackets = (packets: string | number) => onChange({ ...draft, packets: String(packets) });
  const setUsage = (usage: string) => onChange({ ...draft, usage });
  const name = t('packets');
  return (
    <>
      <TextField
        width={146}
        label={name}
        inputMode="numeric"
        maxLength={3}
        {...SELECT_ON_FOCUS}
        value={draft.packets}
        error={issue && describeIssue(issue)[language]}
        onChangeText={setPackets}
        suffix={
          <Row gap="none">
            <IconButton
              icon="minus"
              label={common('decrease', { name })}
              disabled={packetCount <= 1}
              onPress={() => setPackets(packetCount - 1)}
            />
            <IconButton
              icon="plus"
              label={common('increase', { name })}
              onPress={() => setPackets(packetCount + 1)}
            />
          </Row>
        }
      />
      <TextField
        basis={220}
        label={t('usage')}
        maxLength={500}
        value={draft.usage}
        onChangeText={setUsage}
        suffix={
          <SuggestionMenu
            fieldLabel={t('usage')}
            suggestions={COMMON_USAGES.herbal[language]}
            onSelect={setUsage}
          />
        }
      />
    </>
  );
}
