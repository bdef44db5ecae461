// Under `npm run dev`, Metro passes /api to the server, so that an app and its API share an origin.
const { createProxyMiddleware } = require('http-proxy-middleware');

module.exports = (metro) => {
  const api = createProxyMiddleware({ target: process.env.DEV_SERVER_URL, pathFilter: '/api/' });
  return (request, response, next) => api(request, response, () => metro(request, response, next));
};
