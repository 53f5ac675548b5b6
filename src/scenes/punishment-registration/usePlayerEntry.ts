import {useMemo, useState} from 'react';

export interface PlayerEntryCommands {
  /** From the wheel, a chip or the Bench key. */
  selectPlayer(player: number): void;
  /** The first digit replaces the number, the second appends and a third starts again. */
  enterDigit(digit: number): void;
  deleteDigit(): void;
}

export function usePlayerEntry(initialPlayer: number): {
  player: number;
  entryCommands: PlayerEntryCommands;
} {
  const [entry, setEntry] = useState({
    player: initialPlayer,
    appendsNextDigit: false,
  });

  const entryCommands = useMemo<PlayerEntryCommands>(
    () => ({
      selectPlayer: player => setEntry({player, appendsNextDigit: false}),
      enterDigit: digit =>
        setEntry(({player, appendsNextDigit}) => ({
          player: appendsNextDigit ? player * 10 + digit : digit,
          appendsNextDigit: !appendsNextDigit,
        })),
      deleteDigit: () =>
        setEntry(({player}) => ({
          player: Math.floor(player / 10),
          appendsNextDigit: player >= 10,
        })),
    }),
    [],
  );

  return {player: entry.player, entryCommands};
}
