import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { LOOPBACK_HOST, PORTS } from "../environment";

/** Starts an SMTP server that prints each message, such as a sign-in code, in the terminal. */
export function startMailInbox(): void {
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject, text = "" }) => {
        const recipients = envelope.rcptTo.map(({ address }) => address).join(", ");
        console.log(`\nMail to ${recipients}: ${subject}\n${text.trim().replace(/^/gm, "  | ")}\n`);
        callback();
      }, callback);
    },
  });
  server.on("error", (error) => console.error(`SMTP inbox error: ${error.message}`));
  server.listen(PORTS.smtp, LOOPBACK_HOST);
}
