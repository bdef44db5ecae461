import { Button, Select, Text } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { Actions } from '@/components/shell/Actions';
import type { SessionKind } from '@/hooks/sessions';
import { type ChangeableField, SelectionDialog } from './SelectionDialog';
import type { Tile } from './SessionTile';
import type { Selection } from './useSelection';

interface SelectionBarProps {
  kind: SessionKind;
  fields: ChangeableField[];
  selection: Selection;
  /** This week's sessions that can be selected. */
  selectable: Tile[];
}

const fieldOf = ({ session }: Tile, name: string): string =>
  session[name as keyof typeof session] as string;

/** The whole week, then each instructor's and each room's sessions. */
function groupsOf(tiles: Tile[], fields: ChangeableField[]): Map<string, Tile[]> {
  const groups = new Map([['The whole week', tiles]]);
  for (const { name, label } of fields) {
    for (const value of [...new Set(tiles.map((tile) => fieldOf(tile, name)))].sort()) {
      groups.set(
        `${label}: ${value}`,
        tiles.filter((tile) => fieldOf(tile, name) === value),
      );
    }
  }
  return groups;
}

export function SelectionBar({
  kind,
  fields,
  selection,
  selectable,
}: SelectionBarProps): ReactNode {
  const [action, setAction] = useState<ChangeableField | 'cancel'>();
  const groups = groupsOf(selectable, fields);
  const options = [...groups.keys()].map((label) => ({ value: label, label }));
  const none = selection.tiles.length === 0;
  return (
    <Actions>
      <Text variant="strong" role="status">
        {selection.tiles.length} selected
      </Text>
      <Select
        compact
        label="Add to the selection"
        options={[{ value: '', label: 'Select all of…' }, ...options]}
        value=""
        onChange={(group) => selection.add(groups.get(group) ?? [])}
      />
      {fields.map((field) => (
        <Button
          key={field.name}
          label={`Change ${field.label.toLowerCase()}`}
          kind="secondary"
          compact
          disabled={none}
          onPress={() => setAction(field)}
        />
      ))}
      <Button
        label="Cancel selected"
        kind="danger"
        compact
        disabled={none}
        onPress={() => setAction('cancel')}
      />
      <Button label="Stop selecting" kind="quiet" compact onPress={selection.end} />
      {action && (
        <SelectionDialog
          kind={kind}
          field={action === 'cancel' ? undefined : action}
          tiles={selection.tiles}
          onDone={selection.end}
          onClose={() => setAction(undefined)}
        />
      )}
    </Actions>
  );
}
