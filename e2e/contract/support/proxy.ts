import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

export interface FaultProxy {
  url: string;
  /** Called when the server starts a response. If it returns true, the connection is reset instead. */
  shouldDropResponse: () => boolean;
  close: () => void;
}

/** Starts a TCP proxy on loopback for the server on the loopback port `targetPort`. */
export async function startFaultProxy(targetPort: number): Promise<FaultProxy> {
  const sockets: Socket[] = [];
  const server = createServer(clientSocket => {
    const serverSocket = connect(targetPort, '127.0.0.1');
    const destroyBoth = (): void => [clientSocket, serverSocket].forEach(socket => socket.destroy());
    sockets.push(clientSocket);
    clientSocket.on('error', destroyBoth).on('close', destroyBoth).pipe(serverSocket);
    serverSocket.on('error', destroyBoth).on('close', () => clientSocket.end());
    serverSocket.on('data', (chunk: Buffer) => {
      const isResponseStart = chunk.toString('latin1', 0, 5) === 'HTTP/';
      if (isResponseStart && proxy.shouldDropResponse()) {
        destroyBoth();
      } else {
        clientSocket.write(chunk);
      }
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxy: FaultProxy = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    shouldDropResponse: () => false,
    close() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
  return proxy;
}
