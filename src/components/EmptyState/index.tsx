import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import type {Icon} from 'components/icons';
import {Text} from 'components/Text';
import {colors} from 'theme/colors';

import {styles} from './styles';

interface Props {
  icon: Icon;
  title: string;
  description?: string;
  /** The action that leads out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  icon: StateIcon,
  title,
  description,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.frame}>
      <StateIcon size={34} color={colors.textSecondary} />
      <Text variant="strong" isCentered isFitted numberOfLines={3}>
        {title}
      </Text>
      {description !== undefined && (
        <Text variant="caption" size={15} isCentered>
          {description}
        </Text>
      )}
      {children !== undefined && <View style={styles.action}>{children}</View>}
    </View>
  );
}
