import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {InfoIcon} from 'components/icons';
import {Card} from 'components/PunishmentIcon';
import {Text} from 'components/Text';
import {colors} from 'theme/colors';
import {radii, sizes, spacing} from 'theme/metrics';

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

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  padded: {paddingVertical: spacing.md - 2},
  caution: {
    backgroundColor: colors.cautionSurface,
    borderColor: colors.cautionRim,
  },
  report: {
    backgroundColor: colors.reportSurface,
    borderColor: colors.reportRim,
  },
  text: {flex: 1, maxHeight: '100%'},
});
