import axios, { type AxiosInstance } from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // Repeats the key of an array (`status=new&status=closed`), as FastAPI reads it.
    paramsSerializer: { indexes: null },
  });
}
