import type {BySide, Side} from './types';

export function getOtherSide(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}

export function mapSides<Value>(
  getValue: (side: Side) => Value,
): BySide<Value> {
  return {home: getValue('home'), away: getValue('away')};
}

export function filterBySide<Item extends {side: Side}>(
  items: readonly Item[],
  side: Side,
): Item[] {
  return items.filter(item => item.side === side);
}

export function countBySide(items: readonly {side: Side}[]): BySide<number> {
  return mapSides(side => filterBySide(items, side).length);
}
