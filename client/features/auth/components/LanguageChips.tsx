import type { Language } from '@loquat/domain/common/language';
import { ChipGroup, type Option } from '@/components/ui';
import { useLanguage } from '@/shared/i18n/i18n';
import { useAuthStrings } from '../locales';

const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'zh', label: '简体中文' },
];

export function LanguageChips({ onChange }: { onChange: (language: Language) => void }) {
  const t = useAuthStrings();
  return (
    <ChipGroup
      label={t('language')}
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={onChange}
    />
  );
}
