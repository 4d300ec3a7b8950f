// The mail that the test backend has caught: in Mailpit under Docker, and otherwise in its log.
import { readFile } from 'node:fs/promises';
import { backend } from './backend.js';

async function allMail() {
  if (backend.mailboxUrl) {
    const { messages } = await (await fetch(`${backend.mailboxUrl}/api/v1/messages?limit=500`)).json();
    return messages.reverse().map(({ To, Snippet }) => ({ to: To[0].Address, text: Snippet }));
  }
  const log = await readFile(backend.mailLog, 'utf8');
  return [...log.matchAll(/^To: (?<to>\S+)\nSubject: .*\n\n(?<text>[^[]*)/gm)].map(({ groups }) => groups);
}

/** The codes sent to any of these addresses, oldest first. */
export const codesSentTo = async (...addresses) =>
  (await allMail()).filter(({ to }) => addresses.includes(to)).map(({ text }) => text.match(/\b\d{6}\b/)[0]);
