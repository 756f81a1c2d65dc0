import type { Language } from '@memorial/core';
import type { FastifyReply } from 'fastify';

const STYLE =
  'body{font:1.25rem/1.7 system-ui,sans-serif;line-break:strict;max-width:32rem;margin:0 auto;padding:2rem 1.25rem;background:#000;color:#f6fbfd}' +
  'h1{font-size:1.6rem;line-height:1.4}' +
  'button{font:inherit;min-height:50px;padding:0 2rem;border:0;border-radius:25px;background:#004cff;color:#fff}';

/** A small page for someone who followed a link in an e-mail. Both texts are markup: never pass what a user typed. */
export function sendPage(reply: FastifyReply, language: Language, title: string, body: string): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .send(
      `<!doctype html><html lang="${language}"><meta name="viewport" content="width=device-width,initial-scale=1">` +
        `<title>${title}</title><style>${STYLE}</style><main><h1>${title}</h1>${body}</main></html>`,
    );
}
