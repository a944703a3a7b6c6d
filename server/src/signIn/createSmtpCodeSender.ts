import { createTransport } from 'nodemailer';
import { composeInvitationMail } from '../invitations/composeInvitationMail';
import type { CodeSender } from './CodeSender';
import { CODE_LIFETIME_MINUTES } from './signInCodes';

/** Shorter than the app's request timeout of 15 s. */
const SMTP_TIMEOUT_MS = 10_000;

interface MailContent {
  subject: string;
  text: string;
}

function composeCodeMail(code: string): MailContent {
  const lines = [
    `Your sign-in code is ${code}`,
    '',
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    'If you did not ask for it, you can ignore this message.',
  ];
  return { subject: 'Your family bank sign-in code', text: lines.join('\n') };
}

export function createSmtpCodeSender(
  smtpUrl: string,
  from: string,
  publicUrl?: string,
): CodeSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function sendMail(email: string, content: MailContent): Promise<void> {
    // An address object is never parsed as a list of recipients.
    await transport.sendMail({ from, to: { name: '', address: email }, ...content });
  }

  return {
    sendCode: (email, code) => sendMail(email, composeCodeMail(code)),
    sendInvitation: (email, invitation) =>
      sendMail(email, composeInvitationMail(invitation, publicUrl)),
  };
}
