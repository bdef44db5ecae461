import { QueryBoundary } from '@fitness/client/react';
import { MAX_SEARCH_LENGTH, type RosterEntry } from '@fitness/contract';
import { Row, RowGroup, Sheet, Skeleton, Text, TextField } from '@fitness/ui';
import { type ReactNode, useState } from 'react';
import { useMemberSearchQuery } from '@/hooks/members';
import { joinDetails } from '@/lib/format';
import { ConfirmBooking } from './ConfirmBooking';
import { type NamedClass, type NamedMember, nameOf } from './labels';

function SearchResults({
  q,
  onPick,
}: {
  q: string;
  onPick: (member: NamedMember) => void;
}): ReactNode {
  return (
    <QueryBoundary query={useMemberSearchQuery(q)} skeleton={<Skeleton rows={1} height={62} />}>
      {({ members, more }) => (
        <>
          {members.length === 0 ? (
            <Text tone="secondary">Nobody found. Try the start of a first name or a surname.</Text>
          ) : (
            <RowGroup>
              {members.map((member) => (
                <Row
                  key={member.id}
                  role="button"
                  title={nameOf(member)}
                  detail={joinDetails(member.studentNumber, member.email, member.phoneDisplay)}
                  onPress={() => onPick(member)}
                />
              ))}
            </RowGroup>
          )}
          {more && <Text tone="secondary">There may be more. Type more to narrow the list.</Text>}
        </>
      )}
    </QueryBoundary>
  );
}

interface BookMemberSheetProps extends NamedClass {
  /** The no-show whose space is being given. */
  noShow?: RosterEntry;
  /** Offered before anything is typed. */
  waiting: RosterEntry[];
  onClose: () => void;
}

/** Finds a member to book into this class. */
export function BookMemberSheet({
  noShow,
  waiting,
  onClose,
  ...named
}: BookMemberSheetProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [member, setMember] = useState<NamedMember>();
  if (member)
    return (
      <ConfirmBooking
        {...named}
        member={member}
        releasing={noShow?.id}
        onBack={() => setMember(undefined)}
        onDone={onClose}
      />
    );
  const q = typed.trim();
  return (
    <Sheet
      title={noShow ? `Who gets the space of ${nameOf(noShow)}?` : 'Book a member'}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label="Find a member"
        hint="A name, a student number, an e-mail address or a phone number"
        inputMode="search"
        autoComplete="off"
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      {!!q && <SearchResults q={q} onPick={setMember} />}
      {!q && waiting.length > 0 && (
        <RowGroup>
          {waiting.map((entry) => (
            <Row
              key={entry.id}
              role="button"
              title={nameOf(entry)}
              detail={joinDetails(
                `Waiting, position ${entry.waitlistPosition}`,
                entry.namesakeDetail,
              )}
              onPress={() => setMember({ id: entry.userId, name: entry.name })}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
