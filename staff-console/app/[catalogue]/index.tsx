import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CatalogueList } from '@/components/catalogue/CatalogueList';
import { catalogueNamed } from '@/components/catalogue/catalogues';
import { NotFound } from '@/components/shell/NotFound';

export default function CatalogueRoute(): ReactNode {
  const catalogue = catalogueNamed(useLocalSearchParams().catalogue);
  return catalogue ? <CatalogueList key={catalogue.path} catalogue={catalogue} /> : <NotFound />;
}
