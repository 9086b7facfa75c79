import type { FieldError, Problem, ProblemCode } from './schema';

export type ApiErrorCode = ProblemCode | 'network' | 'timeout';

const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

/** Any failed request. `message` is suitable for display. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The HTTP status, or 0 when no response arrived. */
  readonly status: number;
  readonly code: ApiErrorCode;
  readonly fieldErrors: FieldError[];

  constructor(problem: { status: number; code: ApiErrorCode; detail: string; errors?: FieldError[] }) {
    super(problem.detail);
    this.status = problem.status;
    this.code = problem.code;
    this.fieldErrors = problem.errors ?? [];
  }
}

export const createNetworkError = () =>
  new ApiError({ status: 0, code: 'network', detail: 'No connection. Check your signal and try again.' });

export const createTimeoutError = () =>
  new ApiError({ status: 0, code: 'timeout', detail: 'The server took too long to answer.' });

export async function readApiError(response: Response): Promise<ApiError> {
  if (response.headers.get('Content-Type')?.startsWith('application/problem+json')) {
    return new ApiError((await response.json()) as Problem);
  }
  // A proxy or a Wi-Fi login page answered instead of our server.
  return new ApiError({ status: response.status, code: 'unavailable', detail: UNEXPECTED_MESSAGE });
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_MESSAGE;
}
