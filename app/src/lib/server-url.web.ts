/** The built web app is served by its own server; only Expo's dev server needs to be told. */
export const SERVER_URL: string =
  (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
