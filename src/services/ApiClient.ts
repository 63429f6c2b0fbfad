import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

import type { Account, ApiSchemas } from '@/types/api';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;
// Longer than the server's own timeout for the provider, so that its refund comes first.
export const AI_REQUEST_TIMEOUT_MS = 100_000;

/** One method per route. Every failure is thrown as an `ApiError`. */
export class ApiClient {
  private consentedProvider: string | undefined;

  constructor(
    private readonly baseUrl: string,
    private token: string | null,
    /** Called when the server rejects the current token. */
    private readonly onTokenRejected?: () => void,
  ) {}

  getToken(): string | null {
    return this.token;
  }

  setToken(token: string | null): void {
    this.token = token;
  }

  /** Ignores a `token` that a later sign-in has already replaced. */
  invalidateToken(token: string | null): void {
    if (token !== null && token === this.token) {
      this.token = null;
      this.onTokenRejected?.();
    }
  }

  /** AI requests carry `providerName`, and the server refuses them if it now uses another. */
  setConsentedProvider(providerName: string): void {
    this.consentedProvider = providerName;
  }

  buildUrl(path: string, params: Record<string, string | undefined>): string {
    return axios.getUri({ baseURL: this.baseUrl, url: path, params });
  }

  buildStreamUrl(): string {
    const { consentedProvider } = this;
    return this.buildUrl('/chat/stream', { consentedProvider }).replace(/^http/, 'ws');
  }

  requestCode(data: ApiSchemas['RequestCodeRequest']): Promise<void> {
    return this.sendRequest({ method: 'POST', url: '/auth/request-code', data });
  }

  verifyCredentials(data: ApiSchemas['VerifyRequest']): Promise<ApiSchemas['SessionResponse']> {
    return this.sendRequest({ method: 'POST', url: '/auth/verify', data });
  }

  revokeToken(): Promise<void> {
    return this.sendRequest({ method: 'POST', url: '/auth/sign-out' });
  }

  getAccount(): Promise<Account> {
    return this.sendRequest({ method: 'GET', url: '/account' });
  }

  updateAccount(data: ApiSchemas['UpdateAccountRequest']): Promise<Account> {
    return this.sendRequest({ method: 'PATCH', url: '/account', data });
  }

  deleteAccount(): Promise<void> {
    return this.sendRequest({ method: 'DELETE', url: '/account' });
  }

  setPassword(data: ApiSchemas['SetPasswordRequest']): Promise<Account> {
    return this.sendRequest({ method: 'PUT', url: '/account/password', data });
  }

  submitPurchase(data: ApiSchemas['SubmitPurchaseRequest']): Promise<Account> {
    return this.sendRequest({ method: 'PUT', url: '/account/subscription', data });
  }

  createReport(data: ApiSchemas['ReportRequest']): Promise<void> {
    return this.sendRequest({ method: 'POST', url: '/reports', data });
  }

  requestReply(
    data: ApiSchemas['ChatRequest'],
    signal: AbortSignal,
  ): Promise<ApiSchemas['ChatResponse']> {
    return this.sendAiRequest({ url: '/chat', data, signal });
  }

  interpretDream(data: ApiSchemas['InterpretRequest']): Promise<ApiSchemas['InterpretResponse']> {
    return this.sendAiRequest({ url: '/interpret', data });
  }

  suggestMemoryItems(
    data: ApiSchemas['SuggestionsRequest'],
  ): Promise<ApiSchemas['SuggestionsResponse']> {
    return this.sendAiRequest({ url: '/memory/suggestions', data });
  }

  requestNarrative(data: ApiSchemas['NarrativeRequest']): Promise<ApiSchemas['NarrativeResponse']> {
    return this.sendAiRequest({ url: '/memory/narrative', data });
  }

  private sendAiRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    const params = { consentedProvider: this.consentedProvider };
    return this.sendRequest({ method: 'POST', timeout: AI_REQUEST_TIMEOUT_MS, params, ...config });
  }

  private async sendRequest<Result>({ data, ...config }: AxiosRequestConfig): Promise<Result> {
    const { token } = this;
    try {
      const response = await axios.request<Result>({
        baseURL: this.baseUrl,
        timeout: REQUEST_TIMEOUT_MS,
        headers: { 'Content-Type': 'application/json', Authorization: token && `Bearer ${token}` },
        // Serialized here because axios drops object keys such as "constructor", a valid image.
        data: JSON.stringify(data),
        transitional: { clarifyTimeoutError: true },
        ...config,
      });
      return response.data;
    } catch (error) {
      const apiError = convertToApiError(error);
      if (apiError.code === 'unauthorized') {
        this.invalidateToken(token);
      }
      throw apiError;
    }
  }
}

function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ApiSchemas['ProviderErrorResponse']> | undefined>(error)) {
    return new ApiError('internal_error');
  }
  if (error.response) {
    const { status, data, headers } = error.response;
    // A response from a proxy has no code.
    return new ApiError(data?.code ?? 'internal_error', {
      status,
      retryAfterSeconds: Number(headers['retry-after']) || undefined,
      safetyFlag: data?.safetyFlag,
    });
  }
  if (error.code === 'ERR_CANCELED') {
    return new ApiError('cancelled');
  }
  return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error');
}
