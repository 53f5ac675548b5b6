import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from 'components/Text';
import {colors} from 'theme/colors';
import {spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

interface Props {
  title?: string;
  testID?: string;
  children: ReactNode;
}

export function Panel({title, testID, children}: Props): ReactElement {
  return (
    <View testID={testID} style={styles.panel}>
      {title !== undefined && (
        <View style={styles.title}>
          <Text role="heading" variant="strong">
            {title}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {...surfaces.panel, padding: spacing.md + 2, gap: spacing.sm},
  title: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingBottom: 2,
    marginBottom: 2,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
});
