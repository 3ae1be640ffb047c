/** A phone build is told its server by EXPO_PUBLIC_SERVER_URL. */
export const SERVER_URL: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, '') ?? 'http://localhost:3000';
