import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';

import {styles} from './styles';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  testID: string;
  disabled?: boolean;
}

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  role?: 'radio' | 'tab';
  options: readonly ChipOption<Value>[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
}

/** One choice of a few. The chips wrap when their labels need more than a row. */
export function ChipGroup<Value>({
  label,
  role = 'radio',
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  const isTabList = role === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.testID}
            testID={option.testID}
            role={role}
            label={option.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            disabled={option.disabled}
            onPress={() => onSelect(option.value)}
            style={[
              styles.chip,
              isTabList && styles.tab,
              isSelected && styles.selectedChip,
            ]}>
            <Text variant="strong" size={15} isFitted>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
