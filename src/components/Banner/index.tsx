import type {ReactElement} from 'react';
import {View} from 'react-native';

import {InfoIcon} from 'components/icons';
import {Card} from 'components/PunishmentIcon';
import {Text} from 'components/Text';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

import {styles} from './styles';

interface Props {
  text: string;
  tone?: 'caution' | 'report';
  /** Fixes the height; `text` then shrinks to two lines. */
  height?: number;
  testID: string;
}

export function Banner({
  text,
  tone = 'caution',
  height,
  testID,
}: Props): ReactElement {
  const hasFixedHeight = height !== undefined;
  return (
    <View
      testID={testID}
      aria-live="polite"
      style={[
        styles.banner,
        styles[tone],
        hasFixedHeight ? {height} : styles.padded,
      ]}>
      {tone === 'report' ? (
        <Card color={colors.blueCard} />
      ) : (
        <InfoIcon size={sizes.icon} color={colors.caution} />
      )}
      <Text
        variant="strong"
        size={14}
        color={colors[tone]}
        isFitted={hasFixedHeight}
        numberOfLines={hasFixedHeight ? 2 : undefined}
        style={styles.text}>
        {text}
      </Text>
    </View>
  );
}
