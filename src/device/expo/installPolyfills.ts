/** React Native lacks AbortSignal.abort, which RTK Query calls for an already aborted request. */
export function installPolyfills(): void {
  AbortSignal.abort ??= (reason: unknown) => {
    const controller = new AbortController();
    controller.abort(reason);
    return controller.signal;
  };
}
