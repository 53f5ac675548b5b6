import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import type {PunishmentType} from 'rules/types';
import {colors} from 'theme/colors';

import {styles} from './styles';

const ICON_SIZE = 24;

interface CardProps {
  color: string;
  /** Draws a second card behind the first. */
  backColor?: string;
  isOutlined?: boolean;
  size?: number;
}

export const Card = memo(function Card({
  color,
  backColor,
  isOutlined = false,
  size = ICON_SIZE,
}: CardProps): ReactElement {
  const shape = {y: 2.5, width: 14, height: 19, rx: 2.5};
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      {backColor && (
        <Rect {...shape} x={1.5} fill={backColor} transform="rotate(-8 9 12)" />
      )}
      <Rect
        {...shape}
        x={backColor ? 8.5 : 5}
        fill={isOutlined ? 'none' : color}
        stroke={isOutlined ? color : undefined}
        strokeWidth={1.5}
        transform="rotate(8 12 12)"
      />
    </Svg>
  );
});

interface Props {
  type: PunishmentType;
  hasWrittenReport?: boolean;
}

export function PunishmentIcon({
  type,
  hasWrittenReport = false,
}: Props): ReactElement {
  const {t} = useTranslation();

  function renderShape(): ReactElement {
    if (type === 'suspension2') {
      return (
        <View style={styles.suspensionTile}>
          <Text
            variant="numeral"
            size={14}
            color={colors.textOnLight}
            allowFontScaling={false}>
            {t('punishment.suspensionSymbol')}
          </Text>
        </View>
      );
    }
    if (hasWrittenReport) {
      return <Card color={colors.blueCard} backColor={colors.redCard} />;
    }
    return (
      <Card color={type === 'warning' ? colors.yellowCard : colors.redCard} />
    );
  }

  return (
    <View
      testID={`punishment-icon-${type}`}
      role="img"
      aria-label={t(`event.${type}`)}>
      {renderShape()}
    </View>
  );
}
