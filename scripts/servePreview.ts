import { createServer } from 'node:http';
import { parseArgs } from 'node:util';
import serveHandler from 'serve-handler';

const { values } = parseArgs({ options: { port: { type: 'string', default: '8090' } } });

createServer((request, response) => serveHandler(request, response, { public: 'dev/dist' })).listen(
  Number(values.port),
  '127.0.0.1',
  () => console.log(`Serving dev/dist at http://127.0.0.1:${values.port}`),
);
