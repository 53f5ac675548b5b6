import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ChipGroup} from 'components/ChipGroup';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {Stepper} from 'components/Stepper';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {formatPlayingTime} from 'i18n/matchText';
import {
  DURATION_STEP_MS,
  FORMAT_RANGES,
  PRESET_PERIOD_COUNT,
  PRESET_PERIOD_MINUTES,
} from 'rules/matchFormat';
import {formatClock, MINUTE_MS} from 'rules/time';
import {SIDES, TEAM_TIMEOUT_RULES} from 'rules/types';

import {styles} from './styles';
import {TeamNameField} from './team-name-field';
import {useMatchFormatViewModel} from './useMatchFormatViewModel';

type DurationName = 'period' | 'break' | 'overtimeHalf' | 'suspension';

export function MatchFormatScene(): ReactElement {
  const {t} = useTranslation();
  const {
    teams,
    teamNames,
    format,
    periodCountRange,
    isLive,
    changeTeamName,
    changeFormat,
  } = useMatchFormatViewModel();
  const allowsPresets =
    periodCountRange.min <= PRESET_PERIOD_COUNT &&
    PRESET_PERIOD_COUNT <= periodCountRange.max;

  function renderDuration(name: DurationName): ReactElement {
    const field = `${name}Ms` as const;
    return (
      <Stepper
        testID={`format-${name}`}
        label={t(`format.${name}`)}
        value={format[field]}
        range={FORMAT_RANGES[field]}
        step={DURATION_STEP_MS}
        onChange={durationMs => changeFormat({[field]: durationMs})}>
        <Text
          testID={`format-${name}-value`}
          variant="numeral"
          size={19}
          aria-live="polite">
          {formatClock(format[field])}
        </Text>
      </Stepper>
    );
  }

  return (
    <Screen testID="match-format" title={t('format.title')}>
      <ScrollArea>
        <Panel title={t('format.teamNames')}>
          <View style={styles.names}>
            {SIDES.map(side => (
              <TeamNameField
                key={side}
                team={teams[side]}
                name={teamNames[side]}
                onChange={name => changeTeamName(side, name)}
              />
            ))}
          </View>
        </Panel>
        <Panel title={t('format.playingTime')}>
          <ChipGroup
            label={t('format.playingTime')}
            options={PRESET_PERIOD_MINUTES.map(minutes => ({
              value: minutes * MINUTE_MS,
              label: formatPlayingTime({
                periodCount: PRESET_PERIOD_COUNT,
                periodMs: minutes * MINUTE_MS,
              }),
              testID: `format-preset-${PRESET_PERIOD_COUNT}x${minutes}`,
              disabled: !allowsPresets,
            }))}
            selectedValue={
              format.periodCount === PRESET_PERIOD_COUNT
                ? format.periodMs
                : null
            }
            onSelect={periodMs =>
              changeFormat({periodCount: PRESET_PERIOD_COUNT, periodMs})
            }
          />
          <Stepper
            testID="format-periodCount"
            label={t('format.periodCount')}
            value={format.periodCount}
            range={periodCountRange}
            onChange={periodCount => changeFormat({periodCount})}>
            <Text
              testID="format-periodCount-value"
              variant="numeral"
              size={19}
              aria-live="polite">
              {format.periodCount}
            </Text>
          </Stepper>
          {renderDuration('period')}
          {renderDuration('break')}
          {renderDuration('overtimeHalf')}
        </Panel>
        <Panel title={t('format.rules')}>
          {renderDuration('suspension')}
          <Text variant="strong">{t('summary.teamTimeouts')}</Text>
          <ChipGroup
            label={t('summary.teamTimeouts')}
            options={TEAM_TIMEOUT_RULES.map(rule => ({
              value: rule,
              label: t(`format.timeoutRule.${rule}`),
              testID: `format-timeout-rule-${rule}`,
            }))}
            selectedValue={format.teamTimeoutRule}
            onSelect={teamTimeoutRule => changeFormat({teamTimeoutRule})}
          />
        </Panel>
        {isLive && (
          <Text variant="caption" isCentered>
            {t('format.appliesOnLeaving')}
          </Text>
        )}
      </ScrollArea>
    </Screen>
  );
}
