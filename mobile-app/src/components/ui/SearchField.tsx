import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const MAX_SEARCH_LENGTH = 100;
const DEFAULT_DEBOUNCE_MS = 250;

interface SearchFieldProps {
  placeholder: string;
  defaultValue?: string;
  autoFocus?: boolean;
  debounceMs?: number;
  /** Receives the trimmed text, once the user has paused typing for `debounceMs`. */
  onSearch: (searchText: string) => void;
}

/** Holds the typed text itself, so that a keystroke does not render the results again. */
export function SearchField({
  placeholder,
  defaultValue = '',
  autoFocus,
  debounceMs = DEFAULT_DEBOUNCE_MS,
  onSearch,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const [value, setValue] = useState(defaultValue);
  const scheduleSearch = useDebouncedCallback(onSearch, debounceMs);

  function changeText(text: string): void {
    setValue(text);
    scheduleSearch(text.trim());
  }

  return (
    <TextInput
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={changeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      leading={<Icon name="search" size={20} color="tertiary" />}
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.clear')}
            onPress={() => changeText('')}
          />
        )
      }
    />
  );
}
