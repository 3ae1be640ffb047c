import { fileRoutes, type StoredFile } from '@dive/core/files';
import { MINUTE_MS } from '@dive/core/time';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { call, needsSignIn, queryClient, routeKey } from '@/lib/api';
import { useSession } from '@/stores/session';
import { discard, toForm } from './device-files';
import type { LocalFile } from './local-file';

// Enough for 10 MB over one bar of signal.
const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

export interface Upload {
  /** From 0 to 1 while bytes are being sent. */
  progress: number | null;
  error: unknown;
  /** Sends the file, or joins the try under way. Rejects if that fails. */
  finish(): Promise<void>;
}

async function send(
  file: LocalFile,
  signal: AbortSignal,
  onProgress: (share: number) => void,
): Promise<StoredFile> {
  const stored = await call(
    fileRoutes.upload,
    {},
    {
      data: await toForm(file),
      // Without it axios labels the form as URL-encoded on Android.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      signal,
    },
  );
  queryClient.setQueryData(routeKey(fileRoutes.describe, { params: { id: stored.id } }), stored);
  return stored;
}

/** Uploads one file as soon as someone is signed in. Unmounting gives up, and drops the copy. */
export function useUpload(file: LocalFile, onDone: (stored: StoredFile) => void): Upload {
  const [progress, setProgress] = useState(0);
  const [outcome, setOutcome] = useState<{ error: unknown } | 'sending'>('sending');
  const [lifetime] = useState(() => new AbortController());
  const running = useRef<Promise<void>>(null);
  const isSignedIn = useSession(({ credentials, expired }) => credentials !== null && !expired);

  function attempt(): Promise<void> {
    return (running.current ??= send(file, lifetime.signal, setProgress).then(onDone, (error) => {
      running.current = null;
      setProgress(0);
      if (!needsSignIn(error)) setOutcome({ error });
      throw error;
    }));
  }

  const start = useEffectEvent(() => void attempt().catch(() => undefined));
  useEffect(() => {
    if (isSignedIn) start();
  }, [isSignedIn]);

  useEffect(
    () => () => {
      lifetime.abort();
      discard(file.uri);
    },
    [file, lifetime],
  );

  return {
    progress: isSignedIn && outcome === 'sending' ? progress : null,
    error: outcome === 'sending' ? null : outcome.error,
    finish() {
      setOutcome('sending');
      return attempt();
    },
  };
}
