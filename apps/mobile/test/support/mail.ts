import { randomUUID } from 'node:crypto';
import type { Delivery, MailOverview } from '@memorial/core';

export const aDelivery = (
  service: { id: string; deceasedId: string },
  address: string,
  fields: Partial<Delivery> = {},
): Delivery => ({
  id: randomUUID(),
  serviceId: service.id,
  deceasedId: service.deceasedId,
  address,
  kind: 'invitation',
  state: 'sent',
  cause: null,
  at: new Date().toISOString(),
  ...fields,
});

export const anOverview = (deliveries: Delivery[]): MailOverview => ({
  deliveries,
  stoppedAddresses: [],
  senderName: 'Hanako Yamada',
  replyable: true,
  dailyLimit: 300,
});
