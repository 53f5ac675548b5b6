import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {BackButton} from 'components/BackButton';
import {SaveWarning} from 'components/SaveWarning';
import {Text} from 'components/Text';
import {useScreenMetrics} from 'theme/useScreenMetrics';

import {styles} from './styles';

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
