import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const login = { username: 'coulisses', password: 'p@ss:wörd/1' };

/**
 * A real mail server on loopback, which keeps what it accepts. Give its `url` as `SMTP_URL`.
 * `refuse(step, code)` makes it answer that code at `login`, `sender`, `recipient` or `content`, until `recover()`.
 */
export async function startSmtpReceiver(host = '127.0.0.1') {
  const received = [];
  let refusals = {};
  let connections = 0;
  let logins = 0;

  const verdict = (step, about) =>
    refusals[step] && Object.assign(new Error(`Refused: ${about}`), { responseCode: refusals[step] });

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_, done) {
      connections += 1;
      done();
    },
    onAuth({ username, password }, _, done) {
      logins += 1;
      const known = username === login.username && password === login.password;
      done(verdict('login', username), known ? { user: username } : {});
    },
    onMailFrom: ({ address }, _, done) => done(verdict('sender', address)),
    onRcptTo: ({ address }, _, done) => done(verdict('recipient', address)),
    async onData(stream, { envelope }, done) {
      // A sender that dies half way has sent nothing.
      const bytes = await buffer(stream).catch(() => undefined);
      if (!bytes) return;
      const mail = await PostalMime.parse(bytes);
      const recipients = envelope.rcptTo.map(({ address }) => address);
      // As some filters do, the refusal quotes the subject.
      const refusal = verdict('content', mail.subject);
      if (!refusal) received.push({ ...mail, recipients });
      done(refusal);
    },
  });
  server.on('error', () => undefined);
  await once(server.listen(0, host), 'listening');

  return {
    url: `smtp://${login.username}:${encodeURIComponent(login.password)}@${host}:${server.server.address().port}`,
    /** Parsed like the mail of `mailbox.ts`, oldest first. */
    mailTo: (address) => received.filter(({ recipients }) => recipients.includes(address)),
    connections: () => connections,
    logins: () => logins,
    refuse(step, code) {
      refusals[step] = code;
    },
    recover() {
      refusals = {};
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
