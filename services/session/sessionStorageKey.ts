/** The SecureStorage key of the session, whose value is the JSON of `SavedSession`. */
export const SESSION_STORAGE_KEY = 'session';
