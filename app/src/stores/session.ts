import { create } from 'zustand';
import { secrets } from './secret';

export const SECRET_NAME = 'dive.session';

export interface Credentials {
  token: string;
  userId: string;
}

interface SessionState {
  credentials: Credentials | null;
  /** The server refused the token. Screens keep what they show until the diver has answered. */
  expired: boolean;
  /** The diver is ending this session, so a refusal of its token is no news. */
  ending: boolean;
  /** Set while the sign-in sheet is open. */
  prompt: { signedIn: Promise<boolean>; settle(signedIn: boolean): void } | null;
}

export const useSession = create<SessionState>(() => ({
  credentials: null,
  expired: false,
  ending: false,
  prompt: null,
}));

/** The signed-in user's id, or undefined for a guest. */
export function useUserId(): string | undefined {
  return useSession((session) => session.credentials?.userId);
}

export async function storedCredentials(): Promise<Credentials | null> {
  const [userId, token] = (await secrets.getItem(SECRET_NAME))?.split(' ') ?? [];
  return userId && token ? { userId, token } : null;
}

export async function restoreSession(): Promise<void> {
  useSession.setState({ credentials: await storedCredentials() });
}

export async function keepCredentials(credentials: Credentials | null): Promise<void> {
  useSession.setState({ credentials, expired: false });
  await (credentials
    ? secrets.setItem(SECRET_NAME, `${credentials.userId} ${credentials.token}`)
    : secrets.removeItem(SECRET_NAME));
}

/** True at once when signed in. Otherwise opens the sign-in sheet and tells how that ended. */
export function ensureSignedIn(): Promise<boolean> {
  const { credentials, expired, prompt } = useSession.getState();
  if (credentials && !expired) return Promise.resolve(true);
  if (prompt) return prompt.signedIn;

  let resolve: (signedIn: boolean) => void;
  const signedIn = new Promise<boolean>((settled) => (resolve = settled));
  const settle = (outcome: boolean): void => {
    useSession.setState({ prompt: null });
    resolve(outcome);
  };
  useSession.setState({ prompt: { signedIn, settle } });
  return signedIn;
}

/** The server refused the token, so the diver is asked to sign in again. */
export function expireSession(): void {
  useSession.setState({ expired: true });
  void ensureSignedIn();
}

/** Wraps a tap's action, so that a guest signs in first and the action then goes ahead. */
export function afterSignIn(action: () => unknown): () => void {
  return () => void ensureSignedIn().then((signedIn) => signedIn && action());
}
