interface InboxMail {
  time: string;
  subject: string;
  to: { address: string }[];
}

/** Returns the newest sign-in code that the local inbox has received for `email`. */
export async function readSignInCode(inboxUrl: string, email: string): Promise<string> {
  const response = await fetch(`${inboxUrl}/api/email`);
  const inbox = (await response.json()) as InboxMail[];
  const code = inbox
    .filter((mail) => mail.to.some(({ address }) => address === email))
    .sort((left, right) => left.time.localeCompare(right.time))
    .flatMap((mail) => mail.subject.match(/^\d{6}/) ?? [])
    .at(-1);
  if (!code) throw new Error(`The inbox at ${inboxUrl} has no sign-in code for ${email}.`);
  return code;
}
