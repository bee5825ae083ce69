export { SessionLayout as default } from '../../features/shell/session-layout';

/** Puts the tabs below a deep-linked screen, so that Back leads to them. */
export const unstable_settings = { anchor: '(tabs)' };
