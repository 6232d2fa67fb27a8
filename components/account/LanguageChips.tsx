import { ChipGroup } from '@/components/ui/ChipGroup';
import { toastProblem } from '@/components/ui/Toast';
import { useText } from '@/lib/i18n';
import { loadCatalogue } from '@/lib/i18n/catalogues';
import { usePreferences } from '@/store/usePreferences';
import type { Language } from '@/types/people';

// Each language goes by its own name, so that a member can find theirs from any other.
const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
  { value: 'it', label: 'Italiano' },
] as const;

const choose = (language: Language) =>
  loadCatalogue(language).then(
    () => usePreferences.setState({ language }),
    () => toastProblem({ code: 'unreachable' }),
  );

export function LanguageChips({ hideLabel }: { hideLabel?: boolean }) {
  const { t, language } = useText();
  return (
    <ChipGroup
      label={t('account.language')}
      hideLabel={hideLabel}
      options={LANGUAGES}
      value={language}
      onChange={choose}
    />
  );
}
