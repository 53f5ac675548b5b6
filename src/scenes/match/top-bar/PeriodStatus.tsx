import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ChevronRightIcon} from 'components/icons';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {useAppSelector, useMatchSelector} from 'data/redux/hooks';
import {selectIsTouchLocked} from 'data/redux/selectors';
import {useTimedValue} from 'data/RuntimeContext';
import {useTranslation} from 'i18n';
import {formatPlayingTime, getPeriodName} from 'i18n/matchText';
import {isTimeUp} from 'rules/clock';
import {getScore, isTied} from 'rules/goals';
import {canEndMatch} from 'rules/periods';
import type {Match} from 'rules/types';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

import type {MatchCommands} from '../useMatchViewModel';
import {styles} from './styles';

type NextStep = 'nextPeriod' | 'breakTie' | 'finish' | 'shootout';

function getNextStep(match: Match, nowMs: number): NextStep | null {
  if (match.shootout !== null) {
    return 'shootout';
  }
  if (!isTimeUp(match, nowMs)) {
    return null;
  }
  if (!canEndMatch(match.matchFormat, match.period)) {
    return 'nextPeriod';
  }
  return isTied(getScore(match)) ? 'breakTie' : 'finish';
}

interface LinkProps extends TouchableProps {
  text: string;
  color: string;
}

function TopBarLink({text, color, ...touchableProps}: LinkProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={styles.link}>
      <Text variant="strong" color={color} isFitted>
        {text}
      </Text>
      <View>
        <ChevronRightIcon size={sizes.icon} color={color} />
      </View>
    </Touchable>
  );
}

/** The format in setup, the period's name in play, and the next step once time is up. */
export function PeriodStatus({
  commands,
}: {
  commands: MatchCommands;
}): ReactElement {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const isSetup = useMatchSelector(match => match.status === 'setup');
  const format = useMatchSelector(match => match.matchFormat);
  const period = useMatchSelector(match => match.period);
  const isTouchLocked = useAppSelector(selectIsTouchLocked);
  const nextStep = useTimedValue(getNextStep);

  if (isSetup) {
    const text = t('format.minutes', {minutes: formatPlayingTime(format)});
    return (
      <TopBarLink
        testID="match-format-button"
        label={`${t('format.title')}, ${text}`}
        text={text}
        color={colors.text}
        onPress={() => navigation.navigate('MatchFormat')}
      />
    );
  }
  if (nextStep === null) {
    return (
      <Text
        testID="period-name"
        variant="strong"
        isFitted
        numberOfLines={2}
        style={styles.periodName}>
        {getPeriodName(t, format, period)}
      </Text>
    );
  }
  const stepCommands: Record<NextStep, () => void> = {
    nextPeriod: () => commands.openDialog('nextPeriod'),
    breakTie: () => commands.openDialog('nextPeriod'),
    finish: commands.finishMatch,
    shootout: commands.openShootout,
  };
  const text = t(`match.nextStep.${nextStep}`);
  return (
    <TopBarLink
      testID="next-step-button"
      label={text}
      text={text}
      color={colors.caution}
      disabled={isTouchLocked}
      onPress={stepCommands[nextStep]}
      isSingleShot
    />
  );
}
