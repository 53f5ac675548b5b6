import type {ReactElement} from 'react';
import {View} from 'react-native';

import {CheckIcon, TriangleAlertIcon} from 'components/icons';
import {MaxFontScaleContext, Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAppSelector} from 'data/redux/hooks';
import type {Notice} from 'data/redux/notices';
import {selectVisibleNotice} from 'data/redux/selectors';
import {colors, type SurfaceColors} from 'theme/colors';
import {MAX_FIXED_LAYOUT_FONT_SCALE, sizes, spacing} from 'theme/metrics';
import {useScreenMetrics} from 'theme/useScreenMetrics';

import {styles} from './styles';
import {useNoticeViewModel, type NoticeTone} from './useNoticeViewModel';

const TONE_COLORS: Record<NoticeTone, SurfaceColors> = {
  failure: {fill: colors.accent, text: colors.text},
  caution: {fill: colors.caution, text: colors.textOnLight},
  confirmation: {fill: colors.suspensionTile, text: colors.textOnLight},
};

function VisibleNotice({notice}: {notice: Notice}): ReactElement {
  const {text, tone, actionLabel, dismissNotice, runAction} =
    useNoticeViewModel(notice);
  const {paddingTop, contentWidth, touchTarget} = useScreenMetrics();
  const toneColors = TONE_COLORS[tone];
  const ToneIcon = tone === 'confirmation' ? CheckIcon : TriangleAlertIcon;

  return (
    <View
      style={[
        styles.bar,
        {
          top: paddingTop - spacing.xs,
          width: contentWidth,
          height: touchTarget + spacing.sm,
          backgroundColor: toneColors.fill,
        },
      ]}>
      <Touchable
        testID="notice"
        label={text}
        onPress={dismissNotice}
        isSingleShot
        style={styles.message}>
        <ToneIcon size={sizes.icon} color={toneColors.text} />
        <Text
          variant="strong"
          size={15}
          color={toneColors.text}
          isFitted
          numberOfLines={2}
          style={styles.text}>
          {text}
        </Text>
      </Touchable>
      {actionLabel !== null && (
        <Touchable
          testID="notice-action"
          label={actionLabel}
          onPress={runAction}
          isSingleShot
          style={styles.action}>
          <Text variant="strong" size={15} isFitted>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Covers the top bar of whichever screen is open. */
export function NoticeBar(): ReactElement | null {
  const notice = useAppSelector(selectVisibleNotice);
  return (
    notice && (
      <MaxFontScaleContext value={MAX_FIXED_LAYOUT_FONT_SCALE}>
        <VisibleNotice notice={notice} />
      </MaxFontScaleContext>
    )
  );
}
