import type {ReactElement} from 'react';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {colors, teamColors} from 'theme/colors';

export type Motion = 'tap' | 'hold' | 'up' | 'down' | 'left' | 'vertical';
export type Target = keyof typeof TARGET_POINTS;

const TARGET_POINTS = {
  clock: {x: 32, y: 19},
  wheel: {x: 50, y: 19},
  team: {x: 45, y: 53},
  screen: {x: 36, y: 50},
};
const ARROW_ANGLES: Partial<Record<Motion, number[]>> = {
  up: [0],
  down: [180],
  left: [270],
  vertical: [0, 180],
};

interface Props {
  target: Target;
  motion: Motion;
}

/** A miniature match view with the finger's position and direction. */
export function GestureIllustration({target, motion}: Props): ReactElement {
  const {x, y} = TARGET_POINTS[target];
  const arrowPath =
    motion === 'vertical'
      ? 'M0-8V-15M-4-11 0-15 4-11'
      : 'M0-8V-21M-5-16 0-21 5-16';
  const marker = {
    fill: 'none',
    stroke: colors.caution,
    strokeWidth: 2.5,
    strokeLinecap: 'round',
  } as const;

  return (
    <Svg width={64} height={84} viewBox="0 0 64 84">
      <Rect
        x={1}
        y={1}
        width={62}
        height={82}
        rx={11}
        fill={colors.background}
        stroke={colors.borderStrong}
      />
      <Rect
        x={6}
        y={7}
        width={52}
        height={24}
        rx={6}
        fill={colors.clockPanel}
        stroke={target === 'wheel' ? colors.redCard : colors.success}
      />
      <Rect
        x={6}
        y={35}
        width={24}
        height={42}
        rx={6}
        fill={teamColors.red.fill}
      />
      <Rect
        x={34}
        y={35}
        width={24}
        height={42}
        rx={6}
        fill={teamColors.blue.fill}
      />
      <G transform={`translate(${x} ${y})`}>
        <Circle r={5.5} fill={colors.caution} stroke={colors.textOnLight} />
        {motion === 'hold' && (
          <Circle r={10} {...marker} strokeDasharray="47 16" />
        )}
        {ARROW_ANGLES[motion]?.map(angle => (
          <Path
            key={angle}
            d={arrowPath}
            transform={`rotate(${angle})`}
            {...marker}
            strokeLinejoin="round"
          />
        ))}
      </G>
    </Svg>
  );
}
