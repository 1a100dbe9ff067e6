export const signIn = {
  "tagline": "Mandi prices, deals and your books, in one place.",
  "contactLabels": {
    "both": "Mobile number or e-mail",
    "mail": "E-mail",
    "sms": "Mobile number"
  },
  "contactHints": {
    "both": "We will send a 6-digit code. New here? This also makes your account.",
    "mail": "This server cannot send SMS yet, so codes go by e-mail only.",
    "sms": "This server cannot send e-mail yet, so codes go by SMS only.",
    "neither": "This server cannot send codes yet. Use a passkey, or a code from whoever runs it."
  },
  "sendCode": "Send code",
  "haveCode": "I already have a code",
  "usePasskey": "Sign in with a passkey",
  "sessionEnded": "You were signed out. Sign in again to carry on.",
  "codeTitle": "Enter your code",
  "code": "6-digit code",
  "codeSent": "Enter the code for {{contact}}. It works for {{minutes}} minutes. Never tell it to anyone.",
  "submit": "Sign in",
  "resend": "Send a new code",
  "resendIn": "No code? You can ask again in {{seconds}} s",
  "resent": "A new code is on its way",
  "signOut": "Sign out",
  "passkeyFailures": {
    "none_on_device": "This device has no passkey for Tarazu. Sign in with a code.",
    "already_on_device": "This device already has your passkey.",
    "unsupported": "This device cannot use passkeys. Codes will always work.",
    "failed": "The passkey did not work. Try again, or use a code."
  },
  "offer": {
    "title": "Skip the code next time",
    "message": "A passkey signs you in with your fingerprint, face or screen lock. There is nothing to remember and no message to wait for.",
    "sharedPhone": "Anyone who can unlock this device can use it, so skip this on a shared phone.",
    "add": "Make a passkey",
    "skip": "Not now",
    "added": "Passkey saved"
  },
  "newUser": {
    "title": "Tell us about you",
    "language": "Language",
    "name": "Your name or firm",
    "nameHint": "Others see this on your trades.",
    "role": "What do you do?",
    "state": "State",
    "district": "District",
    "acceptTerms": "I accept the terms of use and the privacy notice"
  }
};
