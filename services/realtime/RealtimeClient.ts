import type { RealtimeMessage, RealtimeRequest } from '@/services/api/schema';

export type Topic = `tournament:${string}` | `series:${string}`;
export type ConnectionStatus = 'connecting' | 'connected' | 'disconnected';

export interface TopicListener {
  onMessage: (message: RealtimeMessage) => void;
  /** Called when the socket opens after an interruption, during which messages may have been missed. */
  onReconnect: () => void;
}

export const PING_INTERVAL_MS = 15_000;
export const RESPONSE_TIMEOUT_MS = 10_000;
const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

/** Shares one WebSocket among all topics. It is open while the client is enabled and a topic has a listener. */
export class RealtimeClient {
  private readonly listenersByTopic = new Map<string, Set<TopicListener>>();
  private readonly statusListeners = new Set<() => void>();
  private socket: WebSocket | null = null;
  private status: ConnectionStatus = 'connecting';
  private isEnabled = true;
  private failureCount = 0;
  // The next ping, response timeout or retry; only one is pending at a time.
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly url: string) {}

  readonly getStatus = (): ConnectionStatus => this.status;

  readonly subscribeToStatus = (listener: () => void): (() => void) => {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  };

  subscribe(topic: Topic, listener: TopicListener): () => void {
    const listeners = this.listenersByTopic.get(topic) ?? new Set();
    this.listenersByTopic.set(topic, listeners.add(listener));
    if (listeners.size === 1) this.send({ type: 'subscribe', topic });
    this.connect();

    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      this.listenersByTopic.delete(topic);
      this.send({ type: 'unsubscribe', topic });
      if (this.listenersByTopic.size === 0) this.disconnect(this.isEnabled ? 'connecting' : 'disconnected');
    };
  }

  /** Disable while offline or in the background. Enabling reconnects without waiting for the backoff. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    if (isEnabled) this.connect();
    else this.disconnect('disconnected');
  }

  private connect(): void {
    if (this.socket || !this.isEnabled || this.listenersByTopic.size === 0) return;
    this.socket = new WebSocket(this.url);
    this.socket.onopen = this.handleOpen;
    this.socket.onmessage = this.handleMessage;
    this.socket.onclose = this.handleFailure;
    // Every error is followed by a close event, which starts the retry.
    this.socket.onerror = () => undefined;
    this.schedule(this.handleFailure, RESPONSE_TIMEOUT_MS);
  }

  private disconnect(status: ConnectionStatus): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    this.setStatus(status);
  }

  private readonly handleOpen = (): void => {
    const wasInterrupted = this.status === 'disconnected';
    this.setStatus('connected');
    for (const [topic, listeners] of this.listenersByTopic) {
      this.send({ type: 'subscribe', topic });
      if (wasInterrupted) for (const listener of listeners) listener.onReconnect();
    }
    this.schedule(this.handleFailure, RESPONSE_TIMEOUT_MS);
  };

  private readonly handleMessage = (event: { data?: unknown }): void => {
    this.failureCount = 0;
    this.schedule(this.sendPing, PING_INTERVAL_MS);
    const message = JSON.parse(String(event.data)) as RealtimeMessage;
    for (const listener of this.listenersByTopic.get(message.topic ?? '') ?? []) listener.onMessage(message);
  };

  // Losing signal closes no socket, so only an unanswered ping reveals it.
  private readonly sendPing = (): void => {
    this.send({ type: 'ping' });
    this.schedule(this.handleFailure, RESPONSE_TIMEOUT_MS);
  };

  private readonly handleFailure = (): void => {
    this.disconnect('disconnected');
    const maxDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    // Jitter spreads the reconnects of a crowd after a server restart.
    const delayMs = maxDelayMs * (0.5 + Math.random() / 2);
    this.schedule(() => {
      this.connect();
    }, delayMs);
  };

  private send(request: RealtimeRequest): void {
    if (this.status === 'connected') this.socket?.send(JSON.stringify(request));
  }

  private schedule(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private setStatus(status: ConnectionStatus): void {
    this.status = status;
    for (const listener of this.statusListeners) listener();
  }
}
