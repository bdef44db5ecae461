import { useState } from 'react';
import type { Tile } from './SessionTile';

export interface Selection {
  tiles: Tile[];
  has: (tile: Tile) => boolean;
  /** Selects these, or unselects them if all are selected already. */
  toggle: (tiles: Tile[]) => void;
  add: (tiles: Tile[]) => void;
  end: () => void;
}

/** The sessions ticked in the week. It lasts from week to week, and is undefined until begun. */
export function useSelection(): [Selection | undefined, begin: (tiles: Tile[]) => void] {
  const [selected, setSelected] = useState<Tile[]>();
  if (!selected) return [undefined, setSelected];
  const among = (tiles: Tile[], { session }: Tile): boolean =>
    tiles.some((tile) => tile.session.id === session.id);
  const has = (tile: Tile): boolean => among(selected, tile);
  const add = (tiles: Tile[]): void =>
    setSelected([...selected, ...tiles.filter((tile) => !has(tile))]);
  const toggle = (tiles: Tile[]): void =>
    tiles.every(has) ? setSelected(selected.filter((tile) => !among(tiles, tile))) : add(tiles);
  return [{ tiles: selected, has, add, toggle, end: () => setSelected(undefined) }, setSelected];
}
