import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {HandIcon, XIcon} from 'components/icons';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAppDispatch} from 'data/redux/hooks';
import {settingsChanged} from 'data/redux/slices/settings';
import {useTranslation} from 'i18n';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

import {styles} from './styles';

export function GestureHint({height}: {height: number}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {t} = useTranslation();

  return (
    <View style={[styles.hint, {height}]}>
      <Touchable
        testID="gesture-hint"
        label={t('gestures.hint')}
        onPress={() => navigation.navigate('Gestures')}
        style={styles.link}>
        <HandIcon size={sizes.icon} color={colors.caution} />
        <Text variant="strong" size={14} color={colors.caution} isFitted>
          {t('gestures.hint')}
        </Text>
      </Touchable>
      <IconButton
        testID="gesture-hint-dismiss-button"
        icon={XIcon}
        color={colors.caution}
        label={t('gestures.dismissHint')}
        onPress={() => dispatch(settingsChanged({gestureHintDismissed: true}))}
        isSingleShot
      />
    </View>
  );
}
