import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { connectionLost, type ConnectionState } from '@/store/connection-slice';
import { responseCached, type ResponseCacheState, responseEvicted } from '@/store/response-cache-slice';
import { sessionEnded, type SessionState } from '@/store/session-slice';
import { type ApiError, createClientError, isConnectionFailure } from './api-error';
import { CACHED_ENDPOINTS } from './cached-endpoints';
import { type ApiRequest, sendRequest } from './send-request';

export interface ThunkExtra {
  apiUrl: string;
}

interface RequestState {
  session: SessionState;
  connection: ConnectionState;
  responseCache: ResponseCacheState;
}

function getCacheKey(endpoint: string, { url, params }: ApiRequest): string | null {
  return CACHED_ENDPOINTS.includes(endpoint) && !params?.search ? JSON.stringify([url, params]) : null;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { dispatch, endpoint, extra, getState },
) => {
  const { session, connection, responseCache } = getState() as RequestState;
  const cacheKey = getCacheKey(endpoint, request);
  const cachedJson = responseCache.responses.find((response) => response.key === cacheKey)?.json;
  if (connection.isOffline && cachedJson) return { data: JSON.parse(cachedJson) };

  const result = await sendRequest((extra as ThunkExtra).apiUrl, session.token, request);
  if ((getState() as RequestState).session.token !== session.token)
    return { error: createClientError('SESSION_CHANGED') };

  const { data, error } = result;
  if (!error) {
    if (cacheKey) dispatch(responseCached({ key: cacheKey, json: JSON.stringify(data) }));
    return result;
  }
  if (error.status === 401 && session.token) dispatch(sessionEnded({ isExpired: true }));
  if ((error.status === 403 || error.status === 404) && cacheKey) dispatch(responseEvicted(cacheKey));
  if (isConnectionFailure(error) && cachedJson) {
    dispatch(connectionLost({ isRequestFailure: true }));
    return { data: JSON.parse(cachedJson) };
  }
  if (error.code === 'NETWORK_ERROR') dispatch(connectionLost({ isRequestFailure: true }));
  return result;
};

/** The generated endpoints are injected into this API. */
export const baseApi = createApi({
  baseQuery,
  keepUnusedDataFor: 600,
  refetchOnMountOrArgChange: 5,
  refetchOnFocus: true,
  endpoints: () => ({}),
});
