const actual = jest.requireActual('expo-constants');

/** What app.config.ts puts in a build. A test may change it. */
export const extra = { hasGoogleMapsKey: true };

export const { AppOwnership, ExecutionEnvironment, UserInterfaceIdiom } = actual;

export default {
  ...actual.default,
  executionEnvironment: ExecutionEnvironment.Bare,
  expoConfig: { ...actual.default.expoConfig, scheme: 'divecommunity', extra },
};
