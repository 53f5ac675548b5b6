import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {HistoryIcon, LockIcon, LockOpenIcon, MenuIcon} from 'components/icons';
import {SaveWarning} from 'components/SaveWarning';
import {SkewedTile} from 'components/SkewedTile';
import {Text} from 'components/Text';
import {
  useAppDispatch,
  useAppSelector,
  useMatchSelector,
} from 'data/redux/hooks';
import {selectIsTouchLocked} from 'data/redux/selectors';
import {touchLockChanged} from 'data/redux/slices/interface';
import {useTranslation} from 'i18n';
import {colors} from 'theme/colors';

import type {MatchPartProps} from '../types';
import {useUnlockProps} from '../useUnlockProps';
import {PeriodStatus} from './PeriodStatus';
import {PERIOD_TILE_SIZE, styles} from './styles';

function TouchLockButton(): ReactElement {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const unlockProps = useUnlockProps();
  return useAppSelector(selectIsTouchLocked) ? (
    <IconButton
      testID="touch-lock-button"
      icon={LockIcon}
      color={colors.caution}
      {...unlockProps}
    />
  ) : (
    <IconButton
      testID="touch-lock-button"
      icon={LockOpenIcon}
      label={t('match.lock')}
      onPress={() => dispatch(touchLockChanged(true))}
    />
  );
}

export const TopBar = memo(function TopBar({
  layout,
  commands,
}: MatchPartProps): ReactElement {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const period = useMatchSelector(match => match.period);
  const isSetup = useMatchSelector(match => match.status === 'setup');
  const isTouchLocked = useAppSelector(selectIsTouchLocked);

  return (
    <View style={[styles.bar, {height: layout.topBarHeight}]}>
      <View
        accessible
        aria-label={t('period.numbered', {period})}
        style={styles.period}>
        <SkewedTile
          {...PERIOD_TILE_SIZE}
          fill={colors.accent}
          rim={colors.accentRim}
        />
        <Text testID="period-label" variant="numeral" isFitted>
          {t('period.short', {period})}
        </Text>
      </View>
      <View style={styles.status}>
        <PeriodStatus commands={commands} />
      </View>
      <SaveWarning />
      {isSetup ? (
        <IconButton
          testID="history-button"
          icon={HistoryIcon}
          label={t('history.title')}
          onPress={() => navigation.navigate('History')}
          isSingleShot
        />
      ) : (
        <TouchLockButton />
      )}
      <IconButton
        testID="menu-button"
        icon={MenuIcon}
        label={t('menu.title')}
        disabled={isTouchLocked}
        onPress={() => commands.openSheet('menu')}
      />
    </View>
  );
});
