import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ColorId} from 'rules/types';
import {teamColors} from 'theme/colors';
import {surfaces} from 'theme/surfaces';

interface Props {
  colorId: ColorId;
  size?: number;
}

export function TeamSwatch({colorId, size = 20}: Props): ReactElement {
  const shape = {width: size, height: size, borderRadius: size * 0.3};
  return (
    <View
      style={[
        surfaces.team,
        shape,
        {backgroundColor: teamColors[colorId].fill},
      ]}
    />
  );
}
