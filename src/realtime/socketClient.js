/** The server sends a heartbeat every 25 seconds. */
export const SILENCE_TIMEOUT_MS = 60_000;
const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/**
 * Keeps one WebSocket open until `stop`.
 * @param {{ openSocket: () => WebSocket, onOpen: () => void, onEvent: (event: { type: string, data: any }) => void }} options
 */
export function startSocketClient({ openSocket, onOpen, onEvent }) {
  let socket = null;
  let timer = null;
  let failureCount = 0;

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function stop() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function scheduleReconnect() {
    stop();
    const delayMs = Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
    failureCount += 1;
    // Jitter spreads the clients of a restarted server.
    setTimer(reconnect, delayMs * (0.5 + Math.random() / 2));
  }

  /** Replaces the socket now. One that outlived a change of network can look open and be dead. */
  function reconnect() {
    stop();
    socket = openSocket();
    setTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
    socket.onopen = onOpen;
    socket.onclose = scheduleReconnect;
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      setTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
      onEvent(JSON.parse(data));
    };
  }

  reconnect();
  return { reconnect, stop };
}
