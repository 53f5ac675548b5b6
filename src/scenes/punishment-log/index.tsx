import {useCallback, type ReactElement} from 'react';
import {View} from 'react-native';

import {ClockReadout} from 'components/ClockReadout';
import {CorrectionHint} from 'components/CorrectionHint';
import {DeleteEventDialog} from 'components/DeleteEventDialog';
import {Screen} from 'components/Screen';
import {SwipeArea} from 'components/SwipeArea';

import {useAppSelector, useMatchSelector} from 'data/redux/hooks';
import {selectDisplayedSides} from 'data/redux/selectors';
import {useEventActions} from 'hooks/useEventActions';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'scenes/routes';

import {LogColumn} from './log-column';
import {styles} from './styles';

export function PunishmentLogScene({
  navigation,
}: SceneProps<'PunishmentLog'>): ReactElement {
  const {t} = useTranslation();
  const sides = useAppSelector(selectDisplayedSides);
  const hasEntries = useMatchSelector(match => match.punishments.length > 0);
  const {actions, deletion} = useEventActions();
  const returnToMatch = useCallback(() => navigation.popToTop(), [navigation]);

  return (
    <>
      <SwipeArea
        testID="punishment-log"
        direction="swipeRight"
        onSwipe={returnToMatch}>
        <Screen
          title={t('log.title')}
          headerAccessory={<ClockReadout size={19} />}>
          <View style={styles.columns}>
            {sides.map(side => (
              <LogColumn key={side} side={side} actions={actions} />
            ))}
          </View>
          {hasEntries && <CorrectionHint />}
        </Screen>
      </SwipeArea>
      <DeleteEventDialog {...deletion} />
    </>
  );
}
