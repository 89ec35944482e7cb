import type * as native from './push';

// A browser gets no push: its alerts come over the socket, and by e-mail once it is closed.

export const readPushPermission: typeof native.readPushPermission = async () => 'unsupported';

export const askPushPermission: typeof native.askPushPermission = readPushPermission;

export const readPushDevice: typeof native.readPushDevice = () => Promise.reject(new Error('A browser has no token'));

export const onPushTap: typeof native.onPushTap = () => () => {};

/** Shows once the app is installed from the browser. */
export const setIconBadge: typeof native.setIconBadge = async (count) => navigator.setAppBadge?.(count);

export const clearPushes: typeof native.clearPushes = async () => {};
