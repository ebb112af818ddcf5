import { act } from "@testing-library/react-native";

type Listener = (payload?: unknown) => void;

function createSocket(options: object) {
  const listeners = new Map<string, Listener>();
  const socket = {
    options,
    active: true,
    connected: false,
    on(event: string, listener: Listener) {
      listeners.set(event, listener);
      return socket;
    },
    connect: jest.fn(() => socket),
    disconnect: jest.fn(() => socket),
    /** Delivers an event as if from the server. */
    receive: (event: string, payload?: unknown) => act(async () => listeners.get(event)?.(payload)),
  };
  return socket;
}

let latestSocket: ReturnType<typeof createSocket>;

/** Replaces socket.io-client's `io`. */
export function io(_url: string, options: object) {
  latestSocket = createSocket(options);
  return latestSocket;
}

export function getSocket() {
  return latestSocket;
}
