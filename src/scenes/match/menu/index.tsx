import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors} from 'theme/colors';
import {sizes, spacing} from 'theme/metrics';
import {surfaces} from 'theme/surfaces';

import type {MatchCommands} from '../useMatchViewModel';
import {useMenuSections, type MenuItem} from './useMenuSections';

export function MatchMenu({commands}: {commands: MatchCommands}): ReactElement {
  const sections = useMenuSections(commands);

  function renderItem({
    id,
    icon: ItemIcon,
    label,
    run,
    staysOpen,
  }: MenuItem): ReactElement {
    return (
      <Touchable
        key={id}
        testID={`menu-item-${id}`}
        label={label}
        onPress={() => {
          if (!staysOpen) {
            commands.closeSheet();
          }
          run();
        }}
        isSingleShot
        style={styles.item}>
        <ItemIcon size={sizes.icon} color={colors.text} />
        <Text
          variant="strong"
          size={14}
          isFitted
          numberOfLines={3}
          style={styles.itemLabel}>
          {label}
        </Text>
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

const styles = StyleSheet.create({
  menu: {gap: spacing.md},
  section: {gap: 6},
  sectionTitle: {paddingLeft: spacing.xs},
  items: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  item: {
    ...surfaces.card,
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md - 2,
    paddingVertical: spacing.xs,
  },
  itemLabel: {flex: 1},
});
