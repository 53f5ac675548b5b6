import {memo, useId, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {colors} from 'theme/colors';

import {styles} from './styles';

interface Props {
  /** Replaces the white highlight and the shade with a tint from the top edge. */
  tint?: string;
}

/** A gradient over the parent's fill. The parent clips it with `overflow: 'hidden'`. */
export const Sheen = memo(function Sheen({tint}: Props): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.overlay}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0"
              stopColor={tint ?? colors.text}
              stopOpacity={tint ? 0.13 : 0.03}
            />
            <Stop
              offset="0.45"
              stopColor={tint ?? colors.text}
              stopOpacity={0}
            />
            <Stop offset="0.46" stopColor={colors.background} stopOpacity={0} />
            <Stop
              offset="1"
              stopColor={colors.background}
              stopOpacity={tint ? 0 : 0.14}
            />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
