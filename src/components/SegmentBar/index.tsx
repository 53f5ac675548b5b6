import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {styles} from './styles';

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
