import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {BackButton} from 'components/BackButton';
import {SaveWarning} from 'components/SaveWarning';
import {Text} from 'components/Text';
import {colors} from 'theme/colors';
import {sizes, spacing} from 'theme/metrics';
import {useScreenMetrics} from 'theme/useScreenMetrics';

interface Props {
  /** Adds a header with this title and a Back button. */
  title?: string;
  headerAccessory?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** Centres `children` inside the safe area. */
export function Screen({
  title,
  headerAccessory,
  testID,
  children,
}: Props): ReactElement {
  const {paddingTop, paddingBottom, contentWidth, gap} = useScreenMetrics();
  return (
    <View testID={testID} style={[styles.screen, {paddingTop, paddingBottom}]}>
      <View style={[styles.content, {width: contentWidth, gap}]}>
        {title !== undefined && (
          <View style={styles.header}>
            <BackButton />
            <Text
              role="heading"
              variant="heading"
              isCentered
              isFitted
              style={styles.title}>
              {title}
            </Text>
            <View style={styles.accessories}>
              <SaveWarning />
              {headerAccessory}
            </View>
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', backgroundColor: colors.background},
  content: {flex: 1},
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: {flex: 1},
  accessories: {
    minWidth: sizes.backButtonWidth,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
