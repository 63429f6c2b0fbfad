import type { components } from '@/services/generated/openapi';

export type ApiSchemas = components['schemas'];

export type Account = ApiSchemas['AccountResponse'];

export type Locale = ApiSchemas['Locale'];
