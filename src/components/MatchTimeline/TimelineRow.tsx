import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {Ball} from 'components/Ball';
import {DeletableRow} from 'components/DeletableRow';
import {TimerIcon} from 'components/icons';
import {PunishmentIcon} from 'components/PunishmentIcon';
import {TeamSwatch} from 'components/TeamSwatch';
import {Text} from 'components/Text';
import type {EventActions} from 'hooks/useEventActions';
import type {MomentFormatter} from 'hooks/useMomentFormatter';
import {useTranslation} from 'i18n';
import {
  describeEvent,
  formatScore,
  getEventName,
  getEventSubject,
} from 'i18n/matchText';
import {isPunishment, type TimelineEntry} from 'rules/events';
import type {BySide, MatchEvent, Team} from 'rules/types';
import {colors} from 'theme/colors';
import {MAX_FIXED_LAYOUT_FONT_SCALE} from 'theme/metrics';

import {styles} from './styles';

const ICON_SIZE = 24;

interface Props {
  entry: TimelineEntry;
  teams: BySide<Team>;
  formatter: MomentFormatter;
  actions: EventActions | null;
}

function EventIcon({event}: {event: MatchEvent}): ReactElement {
  if (isPunishment(event)) {
    return (
      <PunishmentIcon
        type={event.type}
        hasWrittenReport={event.hasWrittenReport}
      />
    );
  }
  return event.type === 'goal' ? (
    <Ball size={ICON_SIZE} />
  ) : (
    <TimerIcon size={ICON_SIZE} color={colors.text} />
  );
}

export const TimelineRow = memo(function TimelineRow({
  entry: {event, score},
  teams,
  formatter,
  actions,
}: Props): ReactElement {
  const {t} = useTranslation();
  const description = describeEvent(
    t,
    teams,
    event,
    formatter.formatMoment(event),
  );
  const label = `${description}, ${formatScore(score)}`;
  const content = (
    <>
      <View>
        <Text
          variant="strong"
          maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}>
          {formatter.formatTime(event)}
        </Text>
        <Text
          variant="caption"
          size={12}
          maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}>
          {formatter.formatPeriod(event.period)}
        </Text>
      </View>
      <EventIcon event={event} />
      <View style={styles.description}>
        <Text variant="strong" isFitted>
          {getEventName(t, event)}
        </Text>
        <View style={styles.subject}>
          <TeamSwatch colorId={teams[event.side].colorId} size={12} />
          <Text variant="caption" isFitted>
            {getEventSubject(t, teams, event)}
          </Text>
        </View>
      </View>
      <Text
        variant="numeral"
        size={18}
        maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
        color={event.type === 'goal' ? colors.text : colors.textSecondary}>
        {formatScore(score)}
      </Text>
    </>
  );

  return actions ? (
    <DeletableRow
      testID="timeline-entry"
      label={label}
      onPress={() => actions.editEvent(event)}
      onDeleteRequest={() => actions.requestDeletion(event)}
      style={styles.row}>
      {content}
    </DeletableRow>
  ) : (
    <View
      testID="timeline-entry"
      accessible
      aria-label={label}
      style={styles.row}>
      {content}
    </View>
  );
});
