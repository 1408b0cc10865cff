import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

export const replyWithJson =
  (body, status = 200) =>
  (response) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));

export const replyWithChoice = (message, finishReason = 'stop') =>
  replyWithJson({ choices: [{ message, finish_reason: finishReason }] });

export const replyWithCompletion = (reply) => replyWithChoice({ content: JSON.stringify(reply) });

/** Starts a loopback server that records each request and answers with `server.reply(response)`. */
export async function startAiServer() {
  const aiServer = { requests: [], reply: replyWithJson({}, 500) };
  const httpServer = createServer(async (request, response) => {
    aiServer.requests.push({
      url: request.url,
      headers: request.headers,
      body: await readText(request),
    });
    aiServer.reply(response);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(aiServer, {
    baseUrl: `http://127.0.0.1:${httpServer.address().port}/v1`,
    close() {
      httpServer.closeAllConnections();
      httpServer.close();
    },
  });
}
