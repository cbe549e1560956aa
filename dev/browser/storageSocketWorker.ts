// Relays a page's storage socket. The offline mode of the developer tools stalls a page's own
// sockets but not a shared worker's, and storage must keep working offline as it does on a phone.

addEventListener('connect', event => {
  const [port] = (event as MessageEvent).ports as [MessagePort];
  port.onmessage = ({ data: url }: MessageEvent<string>) => {
    const socket = new WebSocket(url);
    socket.onopen = () => port.postMessage({ type: 'open' });
    socket.onclose = () => port.postMessage({ type: 'close' });
    socket.onmessage = ({ data }: MessageEvent<string>) =>
      port.postMessage({ type: 'message', data });
    port.onmessage = ({ data }: MessageEvent<string>) => socket.send(data);
  };
});

export type SocketEvent = { type: 'open' | 'close' } | { type: 'message'; data: string };
