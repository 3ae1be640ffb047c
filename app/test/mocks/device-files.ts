import { disk } from './file-system';

export const { inspect, toJpeg, discard } = jest.requireActual('@/features/files/device-files');

/** React Native reads a form's file from the disk itself. Node must be given the bytes. */
export async function toForm({ uri, name }: { uri: string; name: string }) {
  const part = `--boundary\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n`;
  const body = Buffer.concat([
    Buffer.from(part),
    disk.get(uri),
    Buffer.from('\r\n--boundary--\r\n'),
  ]);
  // axios takes a stream that has its own headers as a form.
  return Object.assign(jest.requireActual('node:stream').Readable.from([body]), {
    [Symbol.toStringTag]: 'FormData',
    append() {},
    getHeaders: () => ({ 'content-type': 'multipart/form-data; boundary=boundary' }),
    getLength: (done) => done(null, body.length),
  });
}
