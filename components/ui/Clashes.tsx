import { useText } from '@/lib/i18n';

import { Notice } from './Notice';

const SHOWN_CHARACTERS = 80;

interface Props<Name extends string> {
  form: { clashes: { name: Name; theirs: unknown; takeTheirs: () => void }[] };
  labels: Record<NoInfer<Name>, string>;
  /** The stored values in words, for fields that are neither plain text nor a number. Empty to name none. */
  worded?: Partial<Record<NoInfer<Name>, string>>;
}

/** What someone else changed in the fields that the member is editing. It goes above the form's button. */
export function Clashes<Name extends string>({ form, labels, worded }: Props<Name>) {
  const { t } = useText();
  return form.clashes.map(({ name, theirs, takeTheirs }) => {
    const words = worded?.[name] ?? (['string', 'number'].includes(typeof theirs) ? String(theirs) : '');
    const value = words.length > SHOWN_CHARACTERS ? `${words.slice(0, SHOWN_CHARACTERS)}…` : words;
    return (
      <Notice
        key={name}
        tone="danger"
        message={t(value ? 'sync.clashTo' : 'sync.clash', { field: labels[name], value })}
        action={{ label: t('sync.useTheirs'), onPress: takeTheirs }}
      />
    );
  });
}
