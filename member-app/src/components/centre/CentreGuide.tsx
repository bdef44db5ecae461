import { useNow } from '@fitness/client/react';
import type { Centre } from '@fitness/contract';
import { openingStatus } from '@fitness/rules';
import type { ReactNode } from 'react';
import { Contacts } from './Contacts';
import { Facilities } from './Facilities';
import { GettingHere } from './GettingHere';
import { OpeningHours } from './OpeningHours';
import { QuickActions } from './QuickActions';
import { StatusLine } from './StatusLine';

export function CentreGuide({ centre }: { centre: Centre }): ReactNode {
  const now = useNow();
  const status = openingStatus(centre, now);
  const hours = <OpeningHours hours={centre} now={now} />;
  return (
    <>
      <StatusLine status={status} hours={hours} />
      <QuickActions centre={centre} status={status} />
      <GettingHere centre={centre} />
      <Contacts centre={centre} status={status} />
      {hours}
      <Facilities facilities={centre.facilities} />
    </>
  );
}
