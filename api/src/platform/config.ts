import { isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import * as z from 'zod';

/** A fault that the operator can mend. Its message is printed with no stack trace. */
export class OperatorError extends Error {}

const webAddress = (example: string): z.ZodURL =>
  z.url({ protocol: /^https?$/, error: `must be an address such as ${example}` });

export const isLoopback = (host: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[?::1\]?)$/i.test(host);

const isPrivateLine = (url: string): boolean =>
  !URL.canParse(url) || new URL(url).protocol === 'https:' || isLoopback(new URL(url).hostname);

const settings = z
  .object({
    PORT: z
      .string()
      .refine(
        (port) => /^\d+$/.test(port) && Number(port) <= 65_535,
        'must be a whole number from 0 to 65535',
      )
      .transform(Number)
      .default(3000),
    HOST: z
      .union([z.ipv6(), z.hostname()], 'must be a host name or an IP address')
      .default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
      .optional(),
    PUBLIC_URL: webAddress('https://dive.example.org')
      .refine((url) => !URL.canParse(url) || new URL(url).pathname === '/', 'must have no path')
      .transform((url) => new URL(url).origin)
      .optional(),
    TRUST_PROXY: z
      .string()
      .regex(/^\d$/, 'must be the number of proxies in front, 0 to 9')
      .transform(Number)
      .default(0),
    LOG_LEVEL: z
      .enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      )
      .default('info'),
    MAP_STYLE_URL: webAddress('https://maps.example.org/style.json').optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' })
      .optional(),
    MAIL_FROM: z.string().optional(),
    OIDC_ISSUER: webAddress('https://login.example.org')
      .refine(isPrivateLine, 'must use https, unless it is on this computer')
      .optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
    OIDC_NAME: z.string().optional(),
  })
  .refine((all) => !all.OIDC_ISSUER || all.OIDC_CLIENT_ID, {
    path: ['OIDC_CLIENT_ID'],
    error: 'must be set with OIDC_ISSUER',
  })
  .refine((all) => !all.SMTP_URL || all.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set with SMTP_URL',
  });

export type Config = z.output<typeof settings>;

export function readConfig(env: Record<string, string | undefined>): Config {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settings.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const faults = parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`);
    throw new OperatorError(faults.join('\n'));
  }
  return { ...parsed.data, DATA_DIR: resolve(parsed.data.DATA_DIR) };
}

export function listeningUrl(host: string, port: number): string {
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}
