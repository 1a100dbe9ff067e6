export { ContactSheet } from './ContactSheet';
export { LegalSheet } from './LegalSheet';
export { PasskeyButton } from './PasskeyButton';
export { ProfileFields } from './ProfileFields';

export { PasskeyOffer } from './PasskeyOffer';
