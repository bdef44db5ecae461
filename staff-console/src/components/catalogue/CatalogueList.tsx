import { QueryBoundary, serverNow } from '@fitness/client/react';
import { Button, EmptyView, Row, RowGroup, Text, toast } from '@fitness/ui';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Actions } from '@/components/shell/Actions';
import { Page } from '@/components/shell/Page';
import { RowPill } from '@/components/shell/RowPill';
import { useCatalogueQuery, useSetActiveMutation } from '@/hooks/catalogue';
import type { Catalogue, Entry } from './catalogue';

function EntryRow({ catalogue, entry }: { catalogue: Catalogue; entry: Entry }): ReactNode {
  const { record, name, detail } = entry;
  const state = record.active ? entry.state : { label: 'Withdrawn' };
  const action = record.active ? 'Withdraw' : 'Restore';
  const setActive = useSetActiveMutation(catalogue, record, {
    onSuccess: (_, active) => toast.success(active ? 'Restored' : 'Withdrawn', name),
  });
  const actions = (
    <Actions>
      {state && <RowPill {...state} />}
      <Button
        label="Edit"
        aria-label={`Edit ${name}`}
        kind="secondary"
        compact
        onPress={() => router.push(`${catalogue.path}/${record.id}`)}
      />
      <Button
        label={action}
        aria-label={`${action} ${name}`}
        kind="quiet"
        compact
        busy={setActive.isPending}
        onPress={() => setActive.mutate(!record.active)}
      />
    </Actions>
  );
  return <Row title={name} detail={detail} end={actions} />;
}

export function CatalogueList({ catalogue }: { catalogue: Catalogue }): ReactNode {
  const { title, path, noun, icon, about } = catalogue;
  const query = useCatalogueQuery(catalogue);
  const add = (
    <Button label={`Add ${noun}`} icon={Plus} compact onPress={() => router.push(`${path}/new`)} />
  );
  return (
    <Page narrow label="In the app" title={title} actions={add}>
      <Text tone="secondary">{about}</Text>
      <QueryBoundary query={query}>
        {(data) => {
          const entries = catalogue.toEntries(data, serverNow());
          if (entries.length === 0) {
            return (
              <EmptyView
                icon={icon}
                title="None yet"
                detail={`Choose Add ${noun} to make the first.`}
              />
            );
          }
          return (
            <RowGroup>
              {entries.map((entry) => (
                <EntryRow key={entry.record.id} catalogue={catalogue} entry={entry} />
              ))}
            </RowGroup>
          );
        }}
      </QueryBoundary>
    </Page>
  );
}
