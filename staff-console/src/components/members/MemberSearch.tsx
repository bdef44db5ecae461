import { QueryBoundary } from '@fitness/client/react';
import { type CurrentMemberships, MAX_SEARCH_LENGTH, type Membership } from '@fitness/contract';
import { Button, EmptyView, Row, RowGroup, Section, Text, TextField } from '@fitness/ui';
import { router } from 'expo-router';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactNode, useState } from 'react';
import { RefundsDue } from '@/components/memberships/RefundsDue';
import { Page } from '@/components/shell/Page';
import { useMemberSearchQuery } from '@/hooks/members';
import { joinDetails, NO_NAME } from '@/lib/format';
import { MembershipPill } from './MembershipPill';

const NOBODY_FOUND = {
  title: 'Nobody found',
  detail:
    'Try the start of a first name or a surname. Someone who has never signed in and was not imported can be added.',
};
const NONE_PENDING = {
  title: 'No payment is pending',
  detail: 'A member who joins or renews in the app appears here until they have paid.',
};

/** A renewal that is waiting to be paid for is why its member is at the desk. */
function shownOf({ membership, renewal }: CurrentMemberships): Membership | null {
  return renewal?.status === 'pending' ? renewal : membership;
}

export function MemberSearch(): ReactNode {
  // Not in the address, so that a shared desk's history holds nobody's name.
  const [typed, setTyped] = useState('');
  const q = typed.trim();
  const query = useMemberSearchQuery(q);
  return (
    <Page
      narrow
      label="Reception"
      title="Members"
      actions={<Button label="Add member" compact onPress={() => router.push('/members/new')} />}
    >
      <TextField
        label="Find a member"
        hint="A name, student number, e-mail address or phone number. Fadas and capitals do not matter"
        inputMode="search"
        autoComplete="off"
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <QueryBoundary query={query}>
        {({ members, more }) =>
          members.length === 0 ? (
            <EmptyView icon={UserSearch} {...(q ? NOBODY_FOUND : NONE_PENDING)} />
          ) : (
            <Section title={q ? 'Found' : 'Waiting to pay'}>
              <RowGroup>
                {members.map(({ id, name, studentNumber, email, phoneDisplay, ...held }) => (
                  <Row
                    key={id}
                    title={name ?? NO_NAME}
                    detail={joinDetails(studentNumber, email, phoneDisplay, shownOf(held)?.name)}
                    end={<MembershipPill membership={shownOf(held)} />}
                    onPress={() => router.push(`/members/${id}`)}
                  />
                ))}
              </RowGroup>
              {more && (
                <Text tone="secondary">There may be more. Type more to narrow the list.</Text>
              )}
            </Section>
          )
        }
      </QueryBoundary>
      {!q && <RefundsDue />}
    </Page>
  );
}
