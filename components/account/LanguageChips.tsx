import { ChipGroup } from '@/components/ui/ChipGroup';
import { useText } from '@/lib/i18n';
import { usePreferences } from '@/store/usePreferences';

// Each language goes by its own name, so that a member can find theirs from any other.
const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
  { value: 'it', label: 'Italiano' },
] as const;

export function LanguageChips({ hideLabel }: { hideLabel?: boolean }) {
  const { t, language } = useText();
  return (
    <ChipGroup
      label={t('account.language')}
      hideLabel={hideLabel}
      options={LANGUAGES}
      value={language}
      onChange={(chosen) => usePreferences.setState({ language: chosen })}
    />
  );
}
