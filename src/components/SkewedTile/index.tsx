import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {G, Rect} from 'react-native-svg';

import {styles} from './styles';

const SKEW_DEGREES = 16;
const CORNER_RADIUS = 11;

interface Props {
  width: number;
  height: number;
  fill: string;
  rim: string;
}

/** A background for its parent. It is SVG because Android views cannot be skewed. */
export const SkewedTile = memo(function SkewedTile({
  width,
  height,
  fill,
  rim,
}: Props): ReactElement {
  const overhang = (height / 2) * Math.tan((SKEW_DEGREES * Math.PI) / 180);
  return (
    <View style={styles.background}>
      <Svg width={width} height={height}>
        <G transform={`translate(${overhang} 0) skewX(${-SKEW_DEGREES})`}>
          <Rect
            x={overhang / 2}
            y={1}
            width={width - overhang}
            height={height - 2}
            rx={CORNER_RADIUS}
            fill={fill}
            stroke={rim}
          />
        </G>
      </Svg>
    </View>
  );
});
