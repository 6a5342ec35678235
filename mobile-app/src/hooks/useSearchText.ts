import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 250;

interface SearchText {
  /** Props for a `SearchField`. */
  inputProps: { value: string; onChangeText: (text: string) => void };
  /** The trimmed text, once the user has paused typing. */
  searchText: string;
}

export function useSearchText(debounceMs = DEBOUNCE_MS): SearchText {
  const [value, setValue] = useState('');
  const [searchText] = useDebounce(value.trim(), debounceMs);
  return { inputProps: { value, onChangeText: setValue }, searchText };
}
