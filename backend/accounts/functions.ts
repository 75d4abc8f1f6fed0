import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { requestDeletionCall } from '@kervan/domain/accounts/deletion';
import {
  redeemSignInCodeCall,
  sendSignInCodeCall,
} from '@kervan/domain/accounts/signIn';
import { callable, signedInId } from '../calls/callable';
import { mailCode } from './codeMail';
import { eraseRequestedAccounts, requestDeletion } from './deletion';
import { openAccount } from './openAccount';
import { sendCode, spendCode } from './signInCodes';

const signInSecret = defineSecret('SIGN_IN_SECRET');
const smtpUrl = defineString('SMTP_URL');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const mailFrom = defineString('MAIL_FROM');

const project = () => ({ db: getFirestore(), auth: getAuth() });
const codeStore = () => ({ db: getFirestore(), secret: signInSecret.value() });

const mailSettings = () => ({
  smtpUrl: smtpUrl.value(),
  password: smtpPassword.value(),
  from: mailFrom.value(),
});

export function accountFunctions() {
  return {
    sendSignInCode: callable(
      sendSignInCodeCall,
      async request => {
        const mail = (code: string) => mailCode(mailSettings(), request, code);
        await sendCode(codeStore(), request.email, mail, Date.now());
        return null;
      },
      { secrets: [signInSecret, smtpPassword] },
    ),

    redeemSignInCode: callable(
      redeemSignInCodeCall,
      async ({ email, code }) => {
        await spendCode(codeStore(), email, code, Date.now());
        const userId = await openAccount(project(), email, Date.now());
        return { token: await getAuth().createCustomToken(userId) };
      },
      { secrets: [signInSecret] },
    ),

    requestDeletion: callable(requestDeletionCall, async (_request, caller) => {
      await requestDeletion(project(), signedInId(caller), Date.now());
      return null;
    }),

    eraseAccounts: onSchedule(
      { schedule: 'every 60 minutes', timeoutSeconds: 540 },
      () => eraseRequestedAccounts(project(), Date.now()),
    ),
  };
}
