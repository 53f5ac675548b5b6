import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

import type {MatchCommands} from '../useMatchViewModel';
import {styles} from './styles';
import {useMenuSections, type MenuItem} from './useMenuSections';

export function MatchMenu({commands}: {commands: MatchCommands}): ReactElement {
  const sections = useMenuSections(commands);

  function renderItem({
    id,
    icon: ItemIcon,
    label,
    teamName,
    run,
    staysOpen,
  }: MenuItem): ReactElement {
    return (
      <Touchable
        key={id}
        testID={`menu-item-${id}`}
        label={teamName === undefined ? label : `${label}: ${teamName}`}
        onPress={() => {
          if (!staysOpen) {
            commands.closeSheet();
          }
          run();
        }}
        isSingleShot
        style={styles.item}>
        <ItemIcon size={sizes.icon} color={colors.text} />
        <View style={styles.itemTexts}>
          <Text variant="strong" size={14} isFitted>
            {label}
          </Text>
          {teamName !== undefined && (
            <Text variant="caption" size={12} isFitted>
              {teamName}
            </Text>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.menu}>
      {sections.map(({title, items}) => (
        <View key={title} style={styles.section}>
          <Text role="heading" variant="label" style={styles.sectionTitle}>
            {title}
          </Text>
          <View style={styles.items}>{items.map(renderItem)}</View>
        </View>
      ))}
    </View>
  );
}
