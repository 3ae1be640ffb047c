import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { SMTPServer } from 'smtp-server';

const unquoted = (printable: string) =>
  Buffer.from(
    printable
      .replaceAll('=\r\n', '')
      .replace(/=([0-9A-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
    'latin1',
  ).toString();

/** An SMTP server on loopback. It refuses every recipient whose address starts with `bounce`. */
export async function startMailbox() {
  const waiting: { to: string; text: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('bounce') ? new Error('No such user') : null),
    async onData(stream, { envelope }, done) {
      waiting.push({ to: envelope.rcptTo[0].address, text: unquoted(await text(stream)) });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;
  return {
    settings: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'club@example.org' },
    /** Waits for the oldest mail to this address that has not been taken yet. */
    async take(to: string) {
      while (!waiting.some((mail) => mail.to === to)) await sleep(20);
      const [mail] = waiting.splice(
        waiting.findIndex((one) => one.to === to),
        1,
      );
      const [link, code] = /http\S+code=(\S+)/.exec(mail.text);
      return { text: mail.text, link, code };
    },
    stop: () => new Promise<void>((closed) => server.close(closed)),
  };
}
