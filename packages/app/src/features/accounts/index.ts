export { ContactSheet } from './ContactSheet';
export { LegalSheet } from './LegalSheet';
export { PasskeyButton } from './PasskeyButton';
export { addPasskey } from './passkeys';
export { ProfileFields } from './ProfileFields';
export { useLegal } from './useLegal';
