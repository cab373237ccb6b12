import { AxiosError } from 'axios';
import { httpClient } from '../../src/api/client';

/** A reply that a route throws or returns in place of a body. */
export class Problem {
  constructor(status, code, field) {
    this.body = { status, code, errors: field ? [{ field, code }] : [] };
  }
}

/**
 * Answers the app's requests from `routes`, keyed like `GET /trips/1`. A value is the body, a `Problem`,
 * or a function of the request. Any other request fails as if offline. Returns the list of requests.
 */
export function installFakeApi(routes) {
  const requests = [];
  httpClient.instance.defaults.adapter = async (config) => {
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body,
      query: config.params,
      headers: config.headers,
    };
    requests.push(request);
    const route = routes[request.route];
    const reply = typeof route === 'function' ? await route(request) : route;
    if (reply === undefined) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (reply instanceof Problem)
      throw new AxiosError('Refused', undefined, config, null, {
        status: reply.body.status,
        data: reply.body,
      });
    return { status: 200, data: reply, headers: {}, config };
  };
  return requests;
}
