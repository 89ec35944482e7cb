/** Has the browser keep the app's files. Outside https and localhost it cannot, and the app needs the network to start. */
export function prepareOfflineStart(): void {
  if (!__DEV__) void navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
}
