import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckMark } from './CheckMark';
import type { Option } from './ChipGroup';
import { DividedItems } from './ListCard';
import { ListItem } from './ListItem';
import { Sheet } from './Sheet';
import { useDisclosure } from '../../hooks/useDisclosure';
import { playSelectionHaptic } from '../../services/haptics';

interface SelectItemProps<Value> {
  title: string;
  leading?: ReactNode;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A list item that shows the chosen option and opens a sheet with the others. */
export function SelectItem<Value extends string | number>({
  title,
  leading,
  options,
  value,
  onChange,
}: SelectItemProps<Value>) {
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(option: Option<Value>): void {
    playSelectionHaptic();
    sheet.close();
    onChange(option.value);
  }

  return (
    <>
      <ListItem
        title={title}
        subtitle={selectedOption?.label}
        leading={leading}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={title}>
        <View role="radiogroup" aria-label={title}>
          <DividedItems>
            {options.map((option) => (
              <ListItem
                key={option.value}
                role="radio"
                aria-checked={option === selectedOption}
                title={option.label}
                trailing={<CheckMark isChecked={option === selectedOption} />}
                onPress={() => selectOption(option)}
              />
            ))}
          </DividedItems>
        </View>
      </Sheet>
    </>
  );
}
