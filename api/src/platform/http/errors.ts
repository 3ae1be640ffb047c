import { Refusal, type RefusalBody, type WordProblem } from '@dive/core/contract';
import type { ErrorRequestHandler } from 'express';
import type { Log } from '../log';
import { wordingFor } from '../wording';
import { InvalidInput } from './validate';

export const JSON_BODY_LIMIT = '256 KB';

// Express and its body parser mark the client's own faults with a 4xx status.
function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const status = (error as { status?: number } | null)?.status ?? 500;
  if (status === 404) return new Refusal(404, 'not_found');
  if (status === 413)
    return new Refusal(413, 'body_too_large', { values: { limit: JSON_BODY_LIMIT } });
  return status < 500 ? new Refusal(400, 'malformed_request') : undefined;
}

/** The status and body for an error that is the client's doing; undefined for any other. */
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
    // The path alone: a query string can hold the device's position.
    if (!refusal)
      log.error({ error, method: request.method, path: request.path }, 'request failed');
    if (response.headersSent) return void response.destroy();
    response
      .status(refusal?.status ?? 500)
      .type('json')
      .json(refusal?.body ?? { error: { code: 'server_error', message: word('server_error') } });
  };
}
