import type {
  NetworkAdapter,
  SocketListener,
  UploadAdapter,
  UploadRequest,
  UploadResponse,
} from '../../services/adapters';
import {createErrorResponse, createFakeRequest} from './fake-http';
import type {FakeRequest, FakeResponse} from './fake-http';
import type {FakeServer} from './fake-server';

export const NETWORK_FAULTS = [
  'connection_refused',
  /** The server applies the request, and then the connection breaks. */
  'lost_response',
  /** The request never arrives, and nothing happens until the client aborts. */
  'timeout',
  'server_error',
  'rate_limited',
  'captive_portal',
] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** May delay a request by returning a promise. */
export type Interceptor = (
  request: FakeRequest,
) => NetworkFault | void | Promise<NetworkFault | void>;

export interface FakeSocket {
  url: string;
  listener: SocketListener;
  sentTexts: string[];
  isClosed: boolean;
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

function serializeResponse({status, body}: FakeResponse): UploadResponse {
  return {status, body: JSON.stringify(body) ?? ''};
}

/** The link between one phone and the API stand-in. */
export class FakeNetwork implements NetworkAdapter, UploadAdapter {
  isReachable = true;
  interceptor: Interceptor = () => {};
  /** Delays a response after the server has produced it. */
  waitBeforeResponse: () => Promise<unknown> | void = () => {};
  /** Every attempt, including those that failed. */
  readonly requests: FakeRequest[] = [];
  /** A socket stays connecting until the test calls its listener. */
  readonly sockets: FakeSocket[] = [];

  private readonly activeSources = new Set<object>();

  constructor(private readonly server: FakeServer) {}

  getRequests(route: string) {
    return this.requests.filter(request => request.route === route);
  }

  /** Applies `fault` to the next `requestCount` requests for `route`. */
  failRequests(route: string, fault: NetworkFault, requestCount = Infinity) {
    let remainingCount = requestCount;
    this.interceptor = request =>
      request.route === route && remainingCount-- > 0 ? fault : undefined;
  }

  /** Holds requests for `route` before they reach the server. Returns a function that releases them. */
  holdRequests(route: string) {
    let releaseRequests = () => {};
    const release = new Promise<void>(resolve => {
      releaseRequests = resolve;
    });
    this.interceptor = request =>
      request.route === route ? release : undefined;
    return releaseRequests;
  }

  clearFaults() {
    this.interceptor = () => {};
  }

  async fetch(request: Request) {
    const text = await request.text();
    const {status, body} = await this.sendRequest(
      createFakeRequest(
        request.method,
        request.url,
        request.headers.get('Authorization'),
        text ? JSON.parse(text) : undefined,
      ),
      request,
    );
    return new Response(body || null, {status});
  }

  uploadFile(request: UploadRequest) {
    const {url, headers, fields} = request;
    return this.sendRequest(
      createFakeRequest('POST', url, headers.Authorization, fields),
      request,
    );
  }

  openSocket(url: string, listener: SocketListener) {
    const socket: FakeSocket = {url, listener, sentTexts: [], isClosed: false};
    this.sockets.push(socket);
    return {
      send(text: string) {
        socket.sentTexts.push(text);
      },
      close() {
        socket.isClosed = true;
      },
    };
  }

  private async sendRequest(
    request: FakeRequest,
    source: {signal: AbortSignal},
  ): Promise<UploadResponse> {
    this.requests.push(request);
    // Node stops forwarding an abort once the Request object has been garbage collected.
    this.activeSources.add(source);
    return Promise.race([
      this.deliverRequest(request).finally(this.waitBeforeResponse),
      rejectOnAbort(source.signal),
    ]).finally(() => this.activeSources.delete(source));
  }

  private async deliverRequest(request: FakeRequest): Promise<UploadResponse> {
    switch (
      this.isReachable ? await this.interceptor(request) : 'connection_refused'
    ) {
      case 'connection_refused':
        throw new TypeError('Connection refused');
      case 'lost_response':
        this.server.handleRequest(request);
        throw new TypeError('Connection reset');
      case 'timeout':
        return new Promise(() => {});
      case 'server_error':
        return serializeResponse(
          createErrorResponse(503, 'service_unavailable'),
        );
      case 'rate_limited':
        return serializeResponse(createErrorResponse(429, 'rate_limited'));
      case 'captive_portal':
        return {status: 200, body: '<html>Log in to harbour Wi-Fi</html>'};
      default:
        return serializeResponse(this.server.handleRequest(request));
    }
  }
}
