import type { Centre, Contact } from '@fitness/contract';
import type { OpeningStatus } from '@fitness/rules';
import {
  Callout,
  Card,
  Icon,
  type IconComponent,
  radius,
  Section,
  space,
  Text,
  Touchable,
  usePalette,
} from '@fitness/ui';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CopyButton } from './CopyButton';
import { dial, writeTo } from './contact-actions';

interface LineProps {
  icon: IconComponent;
  /** What a press does: "Call Pool desk". */
  action: string;
  what: string;
  value: string;
  onPress: () => void;
}

/** Copy is always beside it, because a browser cannot tell when it has no dialler or mail app. */
function Line({ icon, action, what, value, onPress }: LineProps): ReactNode {
  return (
    <View style={styles.line}>
      <Touchable aria-label={`${action}: ${value}`} onPress={onPress} style={styles.link}>
        <Icon glyph={icon} size={18} color={usePalette().accent.text} />
        <Text variant="strong" style={styles.value}>
          {value}
        </Text>
      </Touchable>
      <CopyButton what={what} value={value} />
    </View>
  );
}

function ContactCard({ contact, about }: { contact: Contact; about: string }): ReactNode {
  const { label, phone, phoneDisplay, email } = contact;
  return (
    <Card style={styles.card}>
      <Text variant="label" tone="secondary" level={3}>
        {label}
      </Text>
      {!!phone && !!phoneDisplay && (
        <Line
          icon={Phone}
          action={`Call ${label}`}
          what="Number"
          value={phoneDisplay}
          onPress={() => dial(phone, phoneDisplay)}
        />
      )}
      {!!email && (
        <Line
          icon={Mail}
          action={`E-mail ${label}`}
          what="E-mail address"
          value={email}
          onPress={() => writeTo(email, about)}
        />
      )}
    </Card>
  );
}

export function Contacts({ centre, status }: { centre: Centre; status: OpeningStatus }): ReactNode {
  return (
    <Section title="Contact">
      {!!status.opens && (
        <Callout
          icon={Clock}
          title={`The centre opens ${status.opens}`}
          detail="A call may not be answered until then."
        />
      )}
      <ContactCard contact={{ ...centre, label: 'Reception' }} about={centre.name} />
      {centre.contacts.map((contact, index) => (
        <ContactCard key={index} contact={contact} about={`${contact.label}, ${centre.name}`} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radius.field,
  },
  // Without a minimum, a browser will not break a long address.
  value: { flex: 1, minWidth: 0 },
});
