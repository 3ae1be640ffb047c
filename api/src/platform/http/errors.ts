import { Refusal, type RefusalBody, type WordProblem } from '@dive/core/contract';
import type { ErrorRequestHandler } from 'express';
import { isOutage, lostItsReference } from '../database';
import type { Log } from '../log';
import { wordingFor } from '../wording';
import { InvalidInput } from './validate';

export const JSON_BODY_LIMIT = '256 KB';

// Express and its body parser mark the client's own faults with a 4xx status.
function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) return new Refusal(503, 'database_unavailable');
  const status = (error as { status?: number } | null)?.status ?? 500;
  if (status === 404 || lostItsReference(error)) return new Refusal(404, 'not_found');
  if (status === 413)
    return new Refusal(413, 'body_too_large', { values: { limit: JSON_BODY_LIMIT } });
  return status < 500 ? new Refusal(400, 'malformed_request') : undefined;
}

/** The status and body for an error that has a reason to give; undefined for a fault of ours. */
export function describeRefusal(
  error: unknown,
  word: WordProblem,
): { status: number; body: RefusalBody } | undefined {
  if (error instanceof InvalidInput) {
    const fields = error.fields(word);
    const reasons = Object.entries(fields).map(([field, reason]) => `${field}: ${reason}`);
    const message = word('invalid_input', { reasons: reasons.join(' ') });
    return { status: 422, body: { error: { code: 'invalid_input', message, fields } } };
  }
  const refusal = asRefusal(error);
  if (!refusal) return undefined;
  const { status, code, details } = refusal;
  const message = word(code, details.values);
  const fields = details.field ? { [details.field]: message } : undefined;
  return { status, body: { error: { code, message, fields } } };
}

export function answerErrors(log: Log): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const word = wordingFor(request);
    const refusal = describeRefusal(error, word);
    if (!refusal || isOutage(error)) {
      // The route's pattern alone: an address can hold a token or the device's position.
      const route = (request.route as { path: string } | undefined)?.path;
      log.error({ error, method: request.method, route }, 'request failed');
    }
    if (response.headersSent) return void response.destroy();
    response
      .status(refusal?.status ?? 500)
      .type('json')
      .json(refusal?.body ?? { error: { code: 'server_error', message: word('server_error') } });
  };
}
