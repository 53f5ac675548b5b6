import type {ReactElement} from 'react';
import {View} from 'react-native';

import {TriangleAlertIcon} from 'components/icons';
import {Card} from 'components/PunishmentIcon';
import {Sheen} from 'components/Sheen';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {isOverLimit, type PunishmentCounts} from 'rules/punishments';
import type {PunishmentType} from 'rules/types';
import {buttonColors, colors, type ButtonVariant} from 'theme/colors';

import {styles} from './styles';

const BUTTON_VARIANTS: Record<PunishmentType, ButtonVariant> = {
  warning: 'yellow',
  suspension2: 'white',
  disqualification: 'accent',
};
const MARK = 'X';

interface Props {
  type: PunishmentType;
  counts: PunishmentCounts;
  height: number;
  onPress(): void;
}

/** The rows for the marks and the badge keep their height when empty, so no control moves. */
export function PunishmentButton({
  type,
  counts,
  height,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {fill, rim, text} = buttonColors[BUTTON_VARIANTS[type]];
  const symbolSize = Math.round(height * 0.44);

  return (
    <View style={styles.column}>
      <Touchable
        testID={`punishment-button-${type}`}
        label={t(`event.${type}`)}
        onPress={onPress}
        isSingleShot
        style={[
          styles.button,
          {height, backgroundColor: fill, borderColor: rim},
        ]}>
        <Sheen />
        <View style={[styles.symbol, {height: symbolSize}]}>
          {type === 'suspension2' ? (
            <Text
              variant="numeral"
              size={symbolSize * 0.9}
              color={text}
              allowFontScaling={false}
              style={styles.symbolText}>
              {t('punishment.suspensionSymbol')}
            </Text>
          ) : (
            <Card color={text} size={symbolSize} isOutlined />
          )}
        </View>
        <Text variant="strong" size={15} color={text} isFitted>
          {t(`event.${type}`)}
        </Text>
      </Touchable>
      <View
        testID={`punishment-marks-${type}`}
        accessible
        aria-label={t('punishment.earlierCount', {
          type: t(`event.${type}`),
          earlier: counts[type],
        })}
        style={styles.marks}>
        {Array.from({length: counts[type]}, (_, index) => (
          <View key={index} style={styles.mark}>
            <Text variant="numeral" size={14} allowFontScaling={false}>
              {MARK}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.badgeArea}>
        {isOverLimit(counts, type) && (
          <View testID={`limit-badge-${type}`} accessible style={styles.badge}>
            <TriangleAlertIcon size={13} color={colors.textOnLight} />
            <Text
              variant="numeral"
              size={12}
              color={colors.textOnLight}
              isFitted>
              {t('punishment.overLimit')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
