/** Keeps a fake's asynchronous calls pending, so that a test can act while they are in flight. */
export interface CallGate {
  /** Later calls stay pending until the returned function is called. */
  hold(): () => void;
  waitUntilReleased(): Promise<void>;
}

export function createCallGate(): CallGate {
  let released = Promise.resolve();
  return {
    hold() {
      let release: () => void;
      released = new Promise((resolve) => {
        release = resolve;
      });
      return () => release();
    },
    waitUntilReleased: () => released,
  };
}
