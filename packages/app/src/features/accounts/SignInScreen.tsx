import type { ReactElement } from 'react';

import { useState } from 'react';

import { CodeStep } from './CodeStep';
import { ContactStep } from './ContactStep';

export default function SignInScreen(): ReactElement {
  const [{ contact, isCodeSent }, setStep] = useState({ contact: '', isCodeSent: false });
  return isCodeSent ? (
    <CodeStep contact={contact} onBack={() => setStep({ contact, isCodeSent: false })} />
  ) : (
    <ContactStep initialContact={contact} onCodeSent={(sentTo) => setStep({ contact: sentTo, isCodeSent: true })} />
  );
}
