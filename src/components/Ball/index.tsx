import {memo, type ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {colors} from 'theme/colors';

const PENTAGON = 'M20 12.5 27.1 17.7 24.4 26.1H15.6L12.9 17.7Z';
const SEAMS =
  'M20 12.5V2M27.1 17.7 37.1 14.4M24.4 26.1 30.6 34.6M15.6 26.1 9.4 34.6M12.9 17.7 2.9 14.4';

export const Ball = memo(function Ball({size}: {size: number}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40">
      <Circle
        cx={20}
        cy={20}
        r={18}
        fill={colors.caution}
        stroke={colors.textOnLight}
        strokeWidth={2.5}
      />
      <Path d={PENTAGON} fill={colors.textOnLight} />
      <Path d={SEAMS} stroke={colors.textOnLight} strokeWidth={2} />
    </Svg>
  );
});
