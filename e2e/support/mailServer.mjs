/** An SMTP server on loopback. `GET /?to=address` on the HTTP port lists that recipient's mail. */
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const [smtpPort, httpPort] = process.argv.slice(2);
const mails = [];

new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, session, callback) {
    const { subject, text } = await simpleParser(stream);
    mails.push({ recipient: session.envelope.rcptTo[0].address, subject, text });
    callback();
  },
}).listen(smtpPort, '127.0.0.1');

createServer((request, response) => {
  const recipient = new URL(request.url, 'http://127.0.0.1').searchParams.get('to');
  response.end(JSON.stringify(mails.filter((mail) => mail.recipient === recipient)));
}).listen(httpPort, '127.0.0.1');
