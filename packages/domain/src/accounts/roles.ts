export const ROLE_TYPES = [
  'farmer',
  'supplier',
  'trader',
  'buyer',
  'commission_agent',
  'broker',
  'feed_company',
  'dal_mill',
  'merchant',
] as const;
export type RoleType = (typeof ROLE_TYPES)[number];

export const STAFF_ROLES = ['none', 'analyst', 'admin'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const isStaff = (user: { staffRole: StaffRole }): boolean => user.staffRole !== 'none';

export const ORG_ROLES = ['member', 'org_admin'] as const;
export type OrgRole = (typeof ORG_ROLES)[number];
