import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';

import type { CrisisContact } from '../../content/crisis-regions';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';

type Contact = Pick<CrisisContact, 'label' | 'method' | 'number' | 'keyword'>;

function formatAction({ method, number, keyword }: Contact): string {
  if (method === 'call') return `Call ${number}`;
  return keyword ? `Text ${keyword} to ${number}` : `Text ${number}`;
}

interface ContactButtonProps {
  contact: Contact;
  isEmergency?: boolean;
}

/** Opens the dialler or the messaging app, and spells out the number if neither opens. */
export function ContactButton({ contact, isEmergency }: ContactButtonProps): ReactElement {
  const { telephony } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const { label, method, number, keyword } = contact;
  const action = formatAction(contact);
  // iOS may also reject when the user cancels its prompt, so the wording is conditional.
  const failureMessage = `If that didn’t open, you can use any phone.\n${action}.`;
  useAnnouncement(hasFailed ? failureMessage : undefined);

  function openContact(): void {
    setHasFailed(false);
    const opening =
      method === 'call'
        ? telephony.openDialler(number)
        : telephony.openTextMessage(number, keyword);
    opening.catch(() => setHasFailed(true));
  }

  return (
    <>
      <Button
        label={action}
        accessibleName={`${action}, ${label}`}
        icon={method === 'call' ? Phone : MessageCircle}
        variant={isEmergency ? 'danger' : 'secondary'}
        isCompact={!isEmergency}
        onPress={openContact}
      />
      {hasFailed && (
        <Text role="alert" variant="label" selectable>
          {failureMessage}
        </Text>
      )}
    </>
  );
}
