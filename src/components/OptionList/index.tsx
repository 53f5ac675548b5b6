import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {CheckIcon} from 'components/icons';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

import {styles} from './styles';

export interface ListOption<Value> {
  value: Value;
  label: string;
  icon?: ReactNode;
}

interface Props<Value> {
  options: readonly ListOption<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
  /** Each row's `testID` is this prefix and its value. */
  testIDPrefix: string;
}

/** The choices of a sheet, one per row. */
export function OptionList<Value extends string>({
  options,
  selectedValue,
  onSelect,
  testIDPrefix,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.list}>
      {options.map(({value, label, icon}) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            testID={`${testIDPrefix}-${value}`}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => onSelect(value)}
            isSingleShot
            style={[styles.row, isSelected && styles.selectedRow]}>
            {icon}
            <Text variant="strong" size={18} style={styles.label}>
              {label}
            </Text>
            {isSelected && <CheckIcon size={sizes.icon} color={colors.text} />}
          </Touchable>
        );
      })}
    </View>
  );
}
