import { i18n } from '../i18n';

/** A request that failed, with a sentence to show. `status` is 0 when no answer came. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** The request waits on the sign-in sheet, which is already open. */
export function needsSignIn(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'sign_in_required';
}

export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('common.errors.unexpected');
}
