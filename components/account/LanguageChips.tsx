import { ChipGroup } from '@/components/ui/ChipGroup';
import { useText } from '@/lib/i18n';
import { usePreferences } from '@/store/usePreferences';
import type { Language } from '@/types/people';

// Each language goes by its own name, so that a member can find theirs from any other.
const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
  { value: 'it', label: 'Italiano' },
] as const;

interface Props {
  hideLabel?: boolean;
  onChange?: (language: Language) => void;
}

export function LanguageChips({ hideLabel, onChange }: Props) {
  const { t, language } = useText();
  return (
    <ChipGroup
      label={t('account.language')}
      hideLabel={hideLabel}
      options={LANGUAGES}
      value={language}
      onChange={(chosen) => {
        usePreferences.setState({ language: chosen });
        onChange?.(chosen);
      }}
    />
  );
}
