// Serves the production web build on the loopback address, at the port in the first argument.
const { createServer } = require('node:http');
const serveHandler = require('serve-handler');

const OPTIONS = {
  public: 'dist/web',
  rewrites: [{ source: '!/assets/**', destination: '/index.html' }],
};

createServer((request, response) => serveHandler(request, response, OPTIONS)).listen(
  Number(process.argv[2]),
  '127.0.0.1'
);
