import type {NetworkAdapter} from '../adapters';

export const network: NetworkAdapter = {
  fetch: request => fetch(request),
  openSocket(url, listener) {
    const socket = new WebSocket(url);
    socket.onopen = () => listener.onOpen();
    socket.onmessage = ({data}) => {
      if (typeof data === 'string') {
        listener.onMessage(data);
      }
    };
    // React Native follows every `error` event with a `close` event.
    socket.onclose = () => listener.onClose();
    return socket;
  },
};
