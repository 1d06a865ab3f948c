interface LazyRequest<Data> {
  unwrap: () => Promise<Data>;
  unsubscribe: () => void;
}

/**
 * Resolves to the data of a lazy query's `request`, and ends its subscription. A subscribed export would be downloaded
 * again after every write and every return to the foreground.
 */
export function fetchOnce<Data>(request: LazyRequest<Data>): Promise<Data> {
  return request.unwrap().finally(() => request.unsubscribe());
}
