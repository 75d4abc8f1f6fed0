// Catches the functions' mail. GET /ADDRESS on the inbox port gives the subject
// of the newest mail to that address, which holds its sign-in code.
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK, type Stack } from './stacks';

export type OnMail = (to: string, subject: string) => void;

export function startMailCatcher({ ports }: Stack, onMail?: OnMail): void {
  const subjects = new Map<string, string>();

  new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username }, _session, done) => done(null, { user: username }),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '' }) => {
        for (const { address } of envelope.rcptTo) {
          subjects.set(address, subject);
          onMail?.(address, subject);
        }
        done();
      }, done);
    },
  }).listen(ports.smtp, LOOPBACK);

  createServer(({ url = '/' }, response) => {
    const subject = subjects.get(decodeURIComponent(url.slice(1)));
    response
      .writeHead(subject ? 200 : 404, {
        'content-type': 'text/plain; charset=utf-8',
      })
      .end(subject);
  }).listen(ports.inbox, LOOPBACK);
}
