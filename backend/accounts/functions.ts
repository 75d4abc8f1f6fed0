import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import {
  redeemSignInCodeCall,
  sendSignInCodeCall,
} from '@kervan/domain/accounts/signIn';
import { callable } from '../calls/callable';
import { mailCode } from './codeMail';
import { openAccount } from './openAccount';
import { issueCode, spendCode } from './signInCodes';

const signInSecret = defineSecret('SIGN_IN_SECRET');
const smtpUrl = defineString('SMTP_URL');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const mailFrom = defineString('MAIL_FROM');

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
        const code = await issueCode(codeStore(), request.email, Date.now());
        await mailCode(mailSettings(), request, code);
        return null;
      },
      { secrets: [signInSecret, smtpPassword] },
    ),

    redeemSignInCode: callable(
      redeemSignInCodeCall,
      async ({ email, code }) => {
        const auth = getAuth();
        await spendCode(codeStore(), email, code, Date.now());
        const userId = await openAccount(
          { db: getFirestore(), auth },
          email,
          Date.now(),
        );
        return { token: await auth.createCustomToken(userId) };
      },
      { secrets: [signInSecret] },
    ),
  };
}
