import WheelPicker, {
  withVirtualized,
  type PickerItem,
  type RenderItemContainerProps,
} from '@quidone/react-native-wheel-picker';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {colors} from 'theme/colors';

import {styles} from './styles';

const VirtualizedWheelPicker = withVirtualized(WheelPicker);
const VISIBLE_ITEM_COUNT = 5;

export interface WheelListOptions {
  maxValue?: number;
  /** The number of values that the list holds on each side of its initial value. */
  reach: number;
  itemHeight: number;
  itemFontSize: number;
  formatItem(value: number): string;
}

interface Props extends WheelListOptions {
  initialValue: number;
  onMove(value: number): void;
  /** Called when the list rests in the outer half of its reach. */
  onNearEnd(): void;
}

export function WheelList({
  initialValue,
  maxValue = Infinity,
  reach,
  itemHeight,
  itemFontSize,
  formatItem,
  onMove,
  onNearEnd,
}: Props): ReactElement {
  const [restingValue, setRestingValue] = useState(initialValue);

  const items = useMemo(() => {
    const firstValue = Math.max(0, initialValue - reach);
    const length = Math.min(maxValue, initialValue + reach) - firstValue + 1;
    return Array.from({length}, (_, index) => ({value: firstValue + index}));
  }, [initialValue, reach, maxValue]);

  const renderItem = useCallback(
    ({item}: RenderItemContainerProps<PickerItem<number>>) => (
      <View testID="wheel-item" style={[styles.item, {height: itemHeight}]}>
        <Text
          variant="strong"
          size={itemFontSize}
          color={colors.textSecondary}
          allowFontScaling={false}>
          {formatItem(item.value)}
        </Text>
      </View>
    ),
    [formatItem, itemFontSize, itemHeight],
  );

  function handleRest(value: number): void {
    setRestingValue(value);
    if (Math.abs(value - initialValue) > reach / 2) {
      onNearEnd();
    }
  }

  return (
    <VirtualizedWheelPicker
      data={items}
      value={restingValue}
      width="100%"
      itemHeight={itemHeight}
      visibleItemCount={VISIBLE_ITEM_COUNT}
      windowSize={3}
      renderItemContainer={renderItem}
      renderOverlay={null}
      onValueChanging={({item}) => onMove(item.value)}
      onValueChanged={({item}) => handleRest(item.value)}
    />
  );
}
