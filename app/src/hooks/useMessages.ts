import {
  normalizeText,
  selectMessages,
  selectUnreadMessages,
  type CareLink,
  type Instant,
  type Message,
  type MessageKind,
  type Stored,
} from '@entretempo/domain';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { sendMessage } from '../services/repositories/messageRepository';
import { readDraft, writeDraft } from '../stores/drafts';
import { useDraft } from './useDraft';
import { useLiveQuery } from './useLiveData';
import { usePagedQuery, type Paged } from './usePagedQuery';
import { useUser } from './useUser';

/** A badge shows this value as "9+". */
export const UNREAD_LIMIT = 10;
const PAGE_SIZE = 30;

interface UnconfirmedMessage {
  id: string;
  kind: MessageKind;
  body: string;
  created_at: Instant;
}

export interface ThreadMessage extends UnconfirmedMessage {
  isOwn: boolean;
  delivery: 'sending' | 'failed' | 'sent' | 'read';
}

export interface Thread {
  pages: Paged<unknown>;
  /** Oldest first. */
  messages: ThreadMessage[];
  send(kind: MessageKind, text: string): void;
  resend(message: ThreadMessage): void;
  discard(message: ThreadMessage): void;
}

/** Returns the patient's latest unread messages, newest first. */
export function useUnreadMessages(): Stored<Message>[] {
  const { id, active_link_id } = useUser();
  return (
    useLiveQuery(
      active_link_id ? { ...selectUnreadMessages(active_link_id, id), limit: UNREAD_LIMIT } : null,
    ).data ?? []
  );
}

function removeUnconfirmed(draftKey: string, messages: { id: string }[]): void {
  const stored = readDraft<UnconfirmedMessage[]>(draftKey) ?? [];
  const remaining = stored.filter((draft) => !messages.some(({ id }) => id === draft.id));
  if (remaining.length < stored.length)
    writeDraft(draftKey, remaining.length > 0 ? remaining : undefined);
}

/** A message stays on the device, under a fixed id, until the listener delivers it back. */
export function useThread(link: Stored<CareLink>): Thread {
  const userId = useUser().id;
  const pages = usePagedQuery(selectMessages(link.id), PAGE_SIZE);
  const draftKey = `unconfirmedMessages:${link.id}`;
  const storedDrafts = useDraft<UnconfirmedMessage[]>(draftKey).value;
  const [deliveries, setDeliveries] = useState<Record<string, ThreadMessage['delivery']>>({});

  const confirmed = pages.data ?? [];
  const unconfirmed = (storedDrafts ?? []).filter(
    (draft) => !confirmed.some((message) => message.id === draft.id),
  );
  useEffect(() => removeUnconfirmed(draftKey, pages.data ?? []), [draftKey, pages.data]);

  function deliverMessage({ id, kind, body }: UnconfirmedMessage): void {
    const reportDelivery = (delivery: ThreadMessage['delivery']): void =>
      setDeliveries((current) => ({ ...current, [id]: delivery }));
    const recipientId =
      userId === link.psychologist_id ? (link.patient_id ?? '') : link.psychologist_id;
    reportDelivery('sending');
    sendMessage(id, {
      link_id: link.id,
      sender_id: userId,
      recipient_id: recipientId,
      kind,
      body,
    }).then(
      () => reportDelivery('sent'),
      () => reportDelivery('failed'),
    );
  }

  return {
    pages,
    messages: [
      ...confirmed
        .map((message): ThreadMessage => ({
          ...message,
          isOwn: message.sender_id === userId,
          delivery: message.read_at ? 'read' : 'sent',
        }))
        .reverse(),
      ...unconfirmed.map((message) => ({
        ...message,
        isOwn: true,
        delivery: deliveries[message.id] ?? 'failed',
      })),
    ],
    send: (kind, text) => {
      const message = { id: randomUUID(), kind, body: normalizeText(text), created_at: Date.now() };
      writeDraft(draftKey, [...(readDraft<UnconfirmedMessage[]>(draftKey) ?? []), message]);
      deliverMessage(message);
    },
    resend: deliverMessage,
    discard: (message) => removeUnconfirmed(draftKey, [message]),
  };
}
