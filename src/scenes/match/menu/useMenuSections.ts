import {useNavigation} from '@react-navigation/native';

import {
  ArrowLeftRightIcon,
  CircleMinusIcon,
  FlagIcon,
  HandIcon,
  HistoryIcon,
  ListOrderedIcon,
  PaletteIcon,
  PlayIcon,
  RotateCcwIcon,
  SettingsIcon,
  SkipForwardIcon,
  SlidersHorizontalIcon,
  TargetIcon,
  type Icon,
} from 'components/icons';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectDisplayedSides, selectMatch} from 'data/redux/selectors';
import {matchActions} from 'data/redux/slices/match';
import {removeLastGoal} from 'data/redux/thunks/records';
import {useTranslation} from 'i18n';
import {getTeamName} from 'i18n/matchText';
import {getScore, isTied} from 'rules/goals';
import {canEndMatch} from 'rules/periods';

import type {MatchCommands} from '../useMatchViewModel';

export interface MenuItem {
  id: string;
  icon: Icon;
  label: string;
  teamName?: string;
  run(): void;
  /** The item replaces the sheet's content instead of closing the sheet. */
  staysOpen?: boolean;
  isHidden?: boolean;
}

interface MenuSection {
  title: string;
  items: MenuItem[];
}

export function useMenuSections(commands: MatchCommands): MenuSection[] {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {t} = useTranslation();
  const match = useAppSelector(selectMatch);
  const sides = useAppSelector(selectDisplayedSides);

  const isSetup = match.status === 'setup';
  const canShootOut =
    !isSetup &&
    canEndMatch(match.matchFormat, match.period) &&
    isTied(getScore(match));

  const appItems: MenuItem[] = [
    {
      id: 'history',
      icon: HistoryIcon,
      label: t('history.title'),
      run: () => navigation.navigate('History'),
    },
    {
      id: 'settings',
      icon: SettingsIcon,
      label: t('settings.title'),
      run: () => navigation.navigate('Settings'),
    },
    {
      id: 'gestures',
      icon: HandIcon,
      label: t('gestures.title'),
      run: () => navigation.navigate('Gestures'),
    },
  ];
  const setupItems: MenuItem[] = [
    ...sides.map(side => ({
      id: `color-${side}`,
      icon: PaletteIcon,
      label: t('menu.color'),
      teamName: getTeamName(t, match.teams[side]),
      run: () => commands.openSheet(`${side}Color`),
      staysOpen: true,
    })),
    {
      id: 'starting-team',
      icon: PlayIcon,
      label: t('match.throwOff'),
      run: () => commands.openSheet('toss'),
      staysOpen: true,
    },
    {
      id: 'swap-sides',
      icon: ArrowLeftRightIcon,
      label: t('menu.swapSides'),
      run: () => dispatch(matchActions.sidesSwapped()),
    },
    {
      id: 'format',
      icon: SlidersHorizontalIcon,
      label: t('menu.format'),
      run: () => navigation.navigate('MatchFormat'),
    },
  ];
  const matchItems: MenuItem[] = [
    ...sides.map(side => ({
      id: `remove-goal-${side}`,
      icon: CircleMinusIcon,
      label: t('menu.removeGoal'),
      teamName: getTeamName(t, match.teams[side]),
      run: () => dispatch(removeLastGoal(side)),
      isHidden: isSetup,
    })),
    {
      id: 'timeline',
      icon: ListOrderedIcon,
      label: t('event.timeline'),
      run: () => navigation.navigate('Timeline'),
      isHidden: isSetup,
    },
    {
      id: 'next-period',
      icon: SkipForwardIcon,
      label: t('match.nextStep.nextPeriod'),
      run: () => commands.openDialog('nextPeriod'),
    },
    {
      id: 'shootout',
      icon: TargetIcon,
      label: t('shootout.title'),
      run: commands.openShootout,
      isHidden: !canShootOut && match.shootout === null,
    },
    {
      id: 'finish',
      icon: FlagIcon,
      label: t('match.nextStep.finish'),
      run: commands.finishMatch,
    },
    {
      id: 'reset',
      icon: RotateCcwIcon,
      label: t('menu.reset'),
      run: () => commands.openDialog('reset'),
    },
  ];

  return [
    {
      title: t('menu.match'),
      items: matchItems.filter(({isHidden}) => !isHidden),
    },
    {title: t('menu.teams'), items: setupItems},
    {title: t('settings.app'), items: appItems},
  ];
}
