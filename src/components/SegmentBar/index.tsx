import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from 'theme/colors';

export const SEGMENT_COUNT = 30;

interface Props {
  filledCount: number;
  color: string;
  height: number;
}

export const SegmentBar = memo(function SegmentBar({
  filledCount,
  color,
  height,
}: Props): ReactElement {
  return (
    <View style={[styles.bar, {height}]}>
      {Array.from({length: SEGMENT_COUNT}, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < filledCount && {backgroundColor: color},
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 3},
  segment: {flex: 1, borderRadius: 2.5, backgroundColor: colors.cardRaised},
});
