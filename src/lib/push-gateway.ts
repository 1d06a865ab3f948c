export interface PushMessage {
  title: string;
  body: string;
  /** App path of the message's subject, such as `/events/<id>`. */
  path: string;
}

/** The boundary to a push vendor. */
export interface PushGateway {
  /** Associates this device with the session whose bearer token is `token`. */
  register(token: string): Promise<void>;
  /** Subscribes `handler` and returns the function that unsubscribes it. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
