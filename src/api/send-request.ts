import { create, isAxiosError } from 'axios';
import { type ApiError, createClientError, toApiError } from './api-error';

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

export type ApiResult = { data: unknown; error?: undefined } | { data?: undefined; error: ApiError };

const REQUEST_TIMEOUT_MS = 15_000;
/** The timeout includes the upload, and a photo is slow on a venue's mobile network. */
const UPLOAD_TIMEOUT_MS = 90_000;

const httpClient = create({ paramsSerializer: { indexes: null } });

export async function sendRequest(
  apiUrl: string,
  token: string | null,
  { url, method, params, body }: ApiRequest,
): Promise<ApiResult> {
  const headers = {
    Authorization: token ? `Bearer ${token}` : false,
    // Without a body, axios would declare a form content type, which the server refuses.
    ...(body === undefined && { 'Content-Type': false }),
    ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
  };
  const timeout = body instanceof FormData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  try {
    const response = await httpClient.request({ baseURL: apiUrl, url, method, params, data: body, headers, timeout });
    return { data: response.data };
  } catch (error) {
    if (!isAxiosError(error) || !error.response) return { error: createClientError('NETWORK_ERROR') };
    // A proxy's error page is not a problem document, so the status comes from the response.
    return { error: { ...toApiError(error.response.data), status: error.response.status } };
  }
}
