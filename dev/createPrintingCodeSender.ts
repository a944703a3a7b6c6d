import type { CodeSender } from '../server/src/signIn/CodeSender';

interface PrintingCodeSender extends CodeSender {
  /** Resolves to the next code for `email`, which is then not printed. */
  interceptNextCode(email: string): Promise<string>;
}

/** Stands in for SMTP by printing each message to the terminal. */
export function createPrintingCodeSender(): PrintingCodeSender {
  const interceptors = new Map<string, (code: string) => void>();
  return {
    interceptNextCode: (email) => new Promise((resolve) => interceptors.set(email, resolve)),
    async sendCode(email, code) {
      const intercept = interceptors.get(email);
      if (intercept) {
        interceptors.delete(email);
        intercept(code);
      } else {
        console.log(`Sign-in code for ${email}: ${code}`);
      }
    },
    async sendInvitation(email, { bankName }) {
      console.log(`Invitation for ${email}: sign in with that address to join ${bankName}`);
    },
  };
}
