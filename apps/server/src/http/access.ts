import type { FastifyRequest } from 'fastify';
import { findSession, type Session } from '../accounts/sessions';
import type { Database } from '../db/database';
import { ApiError } from './errors';
import type { App } from './routes';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** `public` never reads a token. `optional` sets `request.session` when a good one comes. */
    access?: 'public' | 'optional';
  }
  interface FastifyRequest {
    session: Session | undefined;
  }
}

export const notSignedIn = (): ApiError => new ApiError('unauthorized', 'Please sign in.');

export function sessionOf(request: Pick<FastifyRequest, 'session'>): Session {
  if (!request.session) throw notSignedIn();
  return request.session;
}

/** Runs before the body is read, so a stranger's upload costs nothing. */
export function closeRoutesByDefault(app: App, db: Database): void {
  app.decorateRequest('session', undefined);
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.session = token ? await findSession(db, token) : undefined;
    if (access !== 'optional') sessionOf(request);
  });
}
