export const SESSION_TOKEN_KEY = 'sessionToken';
