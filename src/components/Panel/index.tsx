import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';

import {styles} from './styles';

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
          <Text role="heading" variant="strong" isFitted>
            {title}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}
