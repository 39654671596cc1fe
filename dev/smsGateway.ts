import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { fakeSmsSender } from './fakeSenders';

const PORT = 4010;

createServer((request, response) => {
  json(request)
    .then((message) => fakeSmsSender.send(message as { to: string; text: string }))
    .then(() => response.writeHead(204).end())
    .catch(() => response.writeHead(400).end());
}).listen(PORT, '127.0.0.1', () => {
  console.log(`Start the server with SMS_GATEWAY_URL=http://127.0.0.1:${PORT}`);
});
