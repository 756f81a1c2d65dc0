import type { AxiosInstance } from 'axios';
import { mayHaveArrived } from '@memorial/core';
import { failureCode } from '../api/client';
import { MAIL_CACHE } from '../mail/overview';
import { localValue } from '../store/local-values';
import type { RecordStore } from '../store/record-store';
import { liveRecords } from '../store/visible-records';
import type { SyncEngine } from '../sync/engine';
import { SIGN_IN_LAPSED, type SessionKeeper } from './session';

/** Deleting the account was asked for and never answered, so a 401 means that it went through. */
export const DELETION_UNANSWERED = localValue('deletionUnanswered', false);

export interface Deletion {
  /** Deletes nothing until the phone holds every record and photo. */
  deleteAccount(password: string): Promise<void>;
  /** Follows a lapsed sign-in. True when that was the answer to a deletion. */
  concludeDeletion(): Promise<boolean>;
}

interface DeletionParts {
  store: RecordStore;
  api: AxiosInstance;
  session: SessionKeeper;
  sync: SyncEngine;
  disownRecords(): Promise<void>;
}

/** The ledger goes with the account, and a service with one address still waiting has no `emailSentAt` yet. */
function markMailedServices(store: RecordStore): Promise<void> {
  const arrived = store.readLocal(MAIL_CACHE)?.deliveries.filter(mayHaveArrived) ?? [];
  return store.transact((entries) =>
    liveRecords(entries, 'services').flatMap((service) => {
      const emailSentAt = arrived.find(({ serviceId }) => serviceId === service.id)?.at;
      if (!emailSentAt || service.emailSentAt) return [];
      return {
        ...entries.services.get(service.id),
        kind: 'services',
        record: { ...service, emailSentAt },
        pending: true,
      };
    }),
  );
}

export function createDeletion({ store, api, session, sync, disownRecords }: DeletionParts): Deletion {
  let asking = false;

  // A sync that succeeds shows that the call never arrived.
  sync.onFinished(() => {
    if (asking || !store.readLocal(DELETION_UNANSWERED)) return;
    store.writeLocal(DELETION_UNANSWERED, false).catch(() => undefined);
  });

  const afterDeletion = (): Promise<void> =>
    sync.betweenSyncs(async () => {
      await markMailedServices(store);
      await session.end();
      await disownRecords();
      await store.writeLocal(SIGN_IN_LAPSED, false);
      await store.writeLocal(DELETION_UNANSWERED, false);
    });

  return {
    async deleteAccount(password) {
      let mayBeGone = store.readLocal(DELETION_UNANSWERED);
      try {
        // A sync may be patient with a slow link; this call says "connection needed" in the usual time.
        await api.get('/account');
        await sync.syncAll();
        asking = mayBeGone = true;
        await store.writeLocal(DELETION_UNANSWERED, true);
        await api.delete('/account', { data: { password } });
      } catch (error) {
        const code = failureCode(error);
        if (code === 'wrong_password' || code === 'too_many_requests')
          await store.writeLocal(DELETION_UNANSWERED, false);
        if (!mayBeGone || code !== 'unauthorized') throw error;
      } finally {
        asking = false;
      }
      await afterDeletion();
    },
    async concludeDeletion() {
      const deleted = store.readLocal(DELETION_UNANSWERED);
      if (deleted) await afterDeletion();
      return deleted;
    },
  };
}
