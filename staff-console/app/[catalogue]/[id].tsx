import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditEntry, NewEntry } from '@/components/catalogue/CatalogueEditor';
import { catalogueNamed } from '@/components/catalogue/catalogues';
import { NotFound } from '@/components/shell/NotFound';
import { useIdParam } from '@/lib/route-params';

export default function EntryRoute(): ReactNode {
  const catalogue = catalogueNamed(useLocalSearchParams().catalogue);
  const id = useIdParam();
  if (!catalogue) return <NotFound />;
  return id === 'new' ? (
    <NewEntry key={catalogue.path} catalogue={catalogue} />
  ) : (
    <EditEntry key={id} catalogue={catalogue} id={id} />
  );
}
