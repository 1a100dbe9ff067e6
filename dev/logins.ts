import type { ProfileChange, StaffRole } from '@tarazu/domain/accounts';

export interface Login {
  contact: string;
  profile: Required<Omit<ProfileChange, 'acceptTerms'>>;
  staffRole?: StaffRole;
}

const INDORE = { state: 'Madhya Pradesh', district: 'Indore', language: 'en' } as const;
const PUNE = { state: 'Maharashtra', district: 'Pune', language: 'en' } as const;

/** They sign in like anyone else, with a code that arrives in the local inbox. */
export const LOGINS = {
  admin: {
    contact: 'admin@tarazu.example',
    staffRole: 'admin',
    profile: { name: 'Sample Admin', roleType: 'trader', ...INDORE },
  },
  analyst: {
    contact: 'analyst@tarazu.example',
    staffRole: 'analyst',
    profile: { name: 'Sample Analyst', roleType: 'trader', ...INDORE },
  },
  farmer: {
    contact: '+919000000001',
    profile: { name: 'नमूना किसान', roleType: 'farmer', ...INDORE, district: 'Dewas', language: 'hi' },
  },
  trader: { contact: '+919000000002', profile: { name: 'Sample Trader', roleType: 'trader', ...INDORE } },
  broker: { contact: '+919000000003', profile: { name: 'Sample Broker', roleType: 'broker', ...INDORE } },
  agent: {
    contact: '+919000000004',
    profile: { name: 'Sample Commission Agent', roleType: 'commission_agent', ...INDORE, district: 'Ujjain' },
  },
  munim: {
    contact: '+919000000005',
    profile: { name: 'Sample Munim', roleType: 'trader', ...INDORE, district: 'Ujjain' },
  },
  mill: {
    contact: 'mill@tarazu.example',
    profile: { name: 'Sample Dal Mill', roleType: 'dal_mill', ...PUNE, district: 'Latur' },
  },
  orgAdmin: {
    contact: 'feeds-head@tarazu.example',
    profile: { name: 'Sample Feeds Head', roleType: 'feed_company', ...PUNE },
  },
  orgMember: {
    contact: 'feeds-buyer@tarazu.example',
    profile: { name: 'Sample Feeds Buyer', roleType: 'feed_company', ...PUNE },
  },
} satisfies Record<string, Login>;

export type LoginName = keyof typeof LOGINS;
