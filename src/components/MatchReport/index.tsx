import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {ChipGroup} from 'components/ChipGroup';
import {MatchTimeline} from 'components/MatchTimeline';
import {ScoreTile} from 'components/ScoreTile';
import {useTranslation} from 'i18n';
import {getMatchSummary} from 'rules/summary';
import {SIDES, type Match} from 'rules/types';
import {useScreenMetrics} from 'theme/useScreenMetrics';

import {Overview} from './overview';
import {PlayerSheet} from './player-sheet';
import {styles} from './styles';

const TABS = ['overview', 'players', 'timeline'] as const;
type Tab = (typeof TABS)[number];

/** The summary of the current or a past match. Home is on the left, as on the score sheet. */
export function MatchReport({match}: {match: Match}): ReactElement {
  const {t} = useTranslation();
  const {isCompact, contentWidth, gap} = useScreenMetrics();
  const [tab, setTab] = useState<Tab>('overview');
  // The result and the tabs show at once, and the tab's content follows.
  const shownTab = useDeferredValue<Tab | null>(tab, null);
  const summary = useMemo(() => getMatchSummary(match), [match]);

  return (
    <>
      <View style={[styles.scores, {gap}]}>
        {SIDES.map(side => (
          <ScoreTile
            key={side}
            team={match.teams[side]}
            score={summary.score[side]}
            scoreTestID={`summary-score-${side}`}
            width={(contentWidth - gap) / 2}
            nameSize={isCompact ? 12 : 14}
            scoreSize={isCompact ? 38 : 62}
          />
        ))}
      </View>
      <ChipGroup
        role="tab"
        label={t('summary.title')}
        options={TABS.map(value => ({
          value,
          label: t(`summary.tab.${value}`),
          testID: `summary-tab-${value}`,
        }))}
        selectedValue={tab}
        onSelect={setTab}
      />
      <View style={[styles.content, {gap}]}>
        {shownTab === 'overview' && (
          <Overview match={match} summary={summary} />
        )}
        {shownTab === 'players' && <PlayerSheet match={match} />}
        {shownTab === 'timeline' && <MatchTimeline match={match} />}
      </View>
    </>
  );
}
