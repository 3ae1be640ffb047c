import { messageRoutes, type ServerFrame } from '@dive/core/messages';
import { useEffect } from 'react';
import { registerDevice } from '@/features/notifications/device';
import { receiveNotification, refreshInbox } from '@/features/notifications/receive';
import { reloadTeams } from '@/features/organizations/queries';
import { refresh, reload } from '@/lib/api';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { showMessage, showReadMark } from './queries';
import { keepConnected } from './socket';
import { forgetOutgoing, keepUnsentOf, noteFailure, resumeSending } from './unsent';

function catchUp(): void {
  void reload(...Object.values(messageRoutes));
  refreshInbox();
  reloadTeams();
}

function handleFrame(frame: ServerFrame, userId: string): void {
  switch (frame.type) {
    case 'ready':
      catchUp();
      resumeSending();
      return registerDevice();
    case 'message.new':
      if (frame.from === userId) forgetOutgoing(frame.clientId);
      return showMessage(frame.from === userId ? frame.to : frame.from, frame);
    case 'message.read':
      if (frame.to === userId) refreshInbox();
      return showReadMark(frame.from === userId ? frame.to : frame.from, frame);
    case 'presence':
      return void refresh(messageRoutes.conversations, messageRoutes.peer);
    case 'team':
      return reloadTeams();
    case 'error':
      if (frame.clientId) noteFailure(frame.clientId, frame.error.message);
      return;
    case 'push':
    case 'inbox':
      return receiveNotification(frame);
  }
}

/** Holds the socket open while a diver is signed in, and applies what arrives on it. */
export function useLiveUpdates(): void {
  const credentials = useSession((session) => session.credentials);
  const expired = useSession((session) => session.expired);
  const hasNetwork = useConnection((connection) => connection.connected);

  useEffect(() => keepUnsentOf(credentials?.userId), [credentials]);

  useEffect(() => {
    if (!credentials || expired || !hasNetwork) return;
    return keepConnected(credentials.token, (frame) => handleFrame(frame, credentials.userId));
  }, [credentials, expired, hasNetwork]);
}
