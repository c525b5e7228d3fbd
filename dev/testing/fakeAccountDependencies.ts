import type { AccountDependencies } from "../../functions/src/accounts/accountDependencies";
import type { Mail, Mailer } from "../../functions/src/mail/mailer";
import { createDevAccountDependencies } from "../functions/accountDependencies";
import {
  createFakeAppleTokenRevoker,
  type FakeAppleTokenRevoker,
} from "../functions/fakeAppleTokenRevoker";

type FakeMailer = Mailer & { sentMails: Mail[] };

export type FakeAccountDependencies = AccountDependencies & {
  mailer: FakeMailer;
  appleTokenRevoker: FakeAppleTokenRevoker;
};

function createFakeMailer(): FakeMailer {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    async sendMail(mail) {
      sentMails.push(mail);
    },
  };
}

export function createFakeAccountDependencies(): FakeAccountDependencies {
  return {
    ...createDevAccountDependencies(),
    mailer: createFakeMailer(),
    appleTokenRevoker: createFakeAppleTokenRevoker(),
  };
}
