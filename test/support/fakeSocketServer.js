/**
 * Stands in for the server's WebSocket. Each connection replays the next script: a list of
 * `{ afterMs, open: true }`, `{ afterMs, event }` and `{ afterMs, close: true }`. Use it with fake timers.
 */
export function createFakeSocketServer(...scripts) {
  const sockets = [];

  function playStep(socket, step) {
    if (socket.isClosed) return;
    if (step.open) socket.onopen?.();
    if (step.event) socket.onmessage?.({ data: JSON.stringify(step.event) });
    if (step.close) socket.onclose?.();
  }

  function openSocket(url, token) {
    const socket = {
      url,
      token,
      openedAt: Date.now(),
      isClosed: false,
      close: () => (socket.isClosed = true),
    };
    for (const step of scripts[sockets.length] ?? [])
      setTimeout(() => playStep(socket, step), step.afterMs ?? 0);
    sockets.push(socket);
    return socket;
  }

  return { openSocket, sockets };
}
