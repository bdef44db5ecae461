import { Title } from '@fitness/look';
import type { ReactNode } from 'react';

export default function Start(): ReactNode {
  return <Title title="Staff" accent="console" />;
}
