import { useEffect, useState } from 'react';
import { TextField } from './TextField';

const DEBOUNCE_MS = 250;
const MAX_QUERY_LENGTH = 100;
/** The placeholder is this field's only label, and cannot wrap. */
const MAX_FONT_SCALE = 1.5;

type SearchFieldProps = { label: string; autoFocus?: boolean; onSearch(query: string): void };

/** Owns its text, so that typing does not re-render the list that it filters. */
export function SearchField({ label, autoFocus, onSearch }: SearchFieldProps) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [onSearch, text]);

  return (
    <TextField
      isLabelHidden
      icon="magnify"
      label={label}
      value={text}
      autoFocus={autoFocus}
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      returnKeyType="search"
      onChangeText={setText}
    />
  );
}
