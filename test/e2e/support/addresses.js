const API_PORT = Number(process.env.E2E_PORT ?? 8180);

module.exports = {
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  /** Nothing listens here: the tests answer its requests from the exported preview, so it loads offline too. */
  APP_URL: 'http://localhost:8179',
};
