import { useEffect, useRef, useState } from 'react';

import { useText } from '@/lib/i18n';
import { SEARCH_MAX } from '@/types/fields';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

const TYPING_PAUSE_MS = 200;

interface Props {
  label: string;
  onSearch: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, onSearch, autoFocus }: Props) {
  const { t } = useText();
  const [text, setText] = useState('');
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  function change(typed: string) {
    setText(typed);
    clearTimeout(pause.current);
    pause.current = setTimeout(() => onSearch(typed.trim()), TYPING_PAUSE_MS);
  }

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={change}
      maxLength={SEARCH_MAX}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" tone="muted" />}
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('common.clearSearch')}
            onPress={() => change('')}
          />
        )
      }
    />
  );
}
