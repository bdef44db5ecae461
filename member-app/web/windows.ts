declare const self: ServiceWorkerGlobalScope;

/** What the server answers itself. Every other address is a screen of the app. */
export const NOT_THE_APP = /^\/(api|staff|privacy|\.well-known)([/?]|$)|^[^?]*\.\w+(\?|$)/;

/** The tabs and installed windows that show the member app, the last one focused first. */
export async function appWindows(): Promise<WindowClient[]> {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return windows.filter(({ url }) => !NOT_THE_APP.test(new URL(url).pathname));
}
