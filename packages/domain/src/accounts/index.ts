// Metro runs an `export *` at once and a named export when first used. A phone's price list needs the roles, not zod.
export { contactField, contactInputSchema, formatContact, isPhoneNumber, normaliseContact } from './contact';
export { deviceSessionSchema, passkeySchema, type DeviceSession, type Passkey } from './devices';
export { DELETION_PAGE_PATH, LEGAL_DOCUMENTS, legalSchema, type Legal, type LegalDocument } from './legal';
export { meSchema, newUserSchema, profileChangeSchema, profileSchema, type Me, type ProfileChange } from './profile';
export * from './roles';
export {
  CODE_LENGTH,
  CODE_MINUTES,
  CODE_TRIES,
  codeProofSchema,
  signedInSchema,
  type CodeProof,
  type SignedIn,
} from './signIn';
