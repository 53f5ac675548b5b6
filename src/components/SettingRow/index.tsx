import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ChevronRightIcon, type Icon} from 'components/icons';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

import {styles} from './styles';

interface Props {
  icon: Icon;
  title: string;
  description?: string;
  /** Makes the row a switch. Without it, the row is a link. */
  isOn?: boolean;
  onPress(): void;
  testID: string;
}

export function SettingRow({
  icon: RowIcon,
  title,
  description,
  isOn,
  onPress,
  testID,
}: Props): ReactElement {
  const isSwitch = isOn !== undefined;
  return (
    <Touchable
      testID={testID}
      role={isSwitch ? 'switch' : 'button'}
      label={title}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.row}>
      <RowIcon size={sizes.icon} color={colors.text} />
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {description !== undefined && (
          <Text variant="caption">{description}</Text>
        )}
      </View>
      {isSwitch ? (
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      ) : (
        <ChevronRightIcon size={sizes.icon} color={colors.text} />
      )}
    </Touchable>
  );
}
