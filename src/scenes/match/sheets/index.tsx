import type {ReactElement} from 'react';

import {Sheet} from 'components/Sheet';
import {useMatchSelector} from 'data/redux/hooks';
import {useRetainedValue} from 'hooks/useRetainedValue';
import {useTranslation, type Translate} from 'i18n';
import {getTeamName} from 'i18n/matchText';
import {getOvertimePosition} from 'rules/periods';
import type {Match, Side} from 'rules/types';

import {ColorGrid} from '../color-grid';
import {MatchMenu} from '../menu';
import type {MatchCommands, MatchSheetName} from '../useMatchViewModel';
import {TossOptions} from './TossOptions';

const COLOR_SHEET_SIDES = {
  homeColor: 'home',
  awayColor: 'away',
} satisfies Record<string, Side>;

function getSheetTitle(
  t: Translate,
  match: Match,
  name: MatchSheetName,
): string {
  switch (name) {
    case 'menu':
      return t('menu.title');
    case 'toss':
      return t(
        getOvertimePosition(match.matchFormat, match.period)
          ? 'match.overtimeTossTitle'
          : 'match.tossTitle',
      );
    default:
      return t('match.colorTitle', {
        team: getTeamName(t, match.teams[COLOR_SHEET_SIDES[name]]),
      });
  }
}

interface Props {
  /** Null while the sheet is closed. */
  name: MatchSheetName | null;
  commands: MatchCommands;
}

/** One sheet whose content changes, so that the menu can lead to the other choices. */
export function MatchSheet({name, commands}: Props): ReactElement {
  const {t} = useTranslation();
  const shownName = useRetainedValue(name) ?? 'menu';
  const title = useMatchSelector(match => getSheetTitle(t, match, shownName));

  function renderContent(): ReactElement {
    switch (shownName) {
      case 'menu':
        return <MatchMenu commands={commands} />;
      case 'toss':
        return <TossOptions onChosen={commands.closeSheet} />;
      default:
        return (
          <ColorGrid
            side={COLOR_SHEET_SIDES[shownName]}
            onChosen={commands.closeSheet}
          />
        );
    }
  }

  return (
    <Sheet isOpen={name !== null} title={title} onClose={commands.closeSheet}>
      {renderContent()}
    </Sheet>
  );
}
