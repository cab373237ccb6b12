import i18next from 'i18next';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** A failed request. `status` is absent when no reply arrived. */
export class ApiError extends Error {
  /** @param {Partial<import('./generated/client').Problem>} problem */
  constructor(problem) {
    super(problem.detail ?? problem.code);
    this.code = problem.code;
    this.status = problem.status;
    this.fieldErrors = problem.errors ?? [];
    this.problem = problem;
  }

  static fromAxios({ response, code, message }) {
    if (!response)
      return new ApiError({ code: TIMEOUT_CODES.includes(code) ? 'timeout' : 'offline', detail: message });
    if (response.data?.code) return new ApiError({ ...response.data, status: response.status });
    // The reply is not the API's: a proxy or a captive portal sent it, or the request asked for bytes.
    return new ApiError({ code: 'unavailable', detail: `status ${response.status} without problem details` });
  }
}

/** Whether the server refused the request, so that sending it again unchanged cannot help. */
export function isRefusal(error) {
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}

/** The message for an error's code. The server's `detail` is never shown. */
export function describeError(error) {
  return i18next.t([`errors.${error?.code}`, 'errors.internal_error']);
}
