import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ArrowLeftIcon} from 'components/icons';
import {SkewedTile} from 'components/SkewedTile';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

import {styles} from './styles';

const TILE_HEIGHT = 40;

interface Props {
  isOnTeamColor?: boolean;
}

export function BackButton({isOnTeamColor = false}: Props): ReactElement {
  const navigation = useNavigation();
  const {t} = useTranslation();
  return (
    <Touchable
      testID="back-button"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      isSingleShot
      style={styles.button}>
      <SkewedTile
        width={sizes.backButtonWidth}
        height={TILE_HEIGHT}
        fill={isOnTeamColor ? colors.shade : colors.panel}
        rim={isOnTeamColor ? colors.lightRim : colors.subtleRim}
      />
      <View>
        <ArrowLeftIcon size={sizes.icon} color={colors.text} />
      </View>
    </Touchable>
  );
}
