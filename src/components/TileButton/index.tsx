import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {colors} from 'theme/colors';
import {radii} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

interface Props extends TouchableProps {
  /** The visible text under `children`, if it is shorter than `label`. */
  caption?: string;
}

export function TileButton({
  caption,
  children,
  style,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable {...touchableProps} style={[styles.tile, style]}>
      {children}
      <Text variant="caption" size={12} color={colors.text} isFitted>
        {caption ?? touchableProps.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...surfaces.card,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.button,
  },
});
