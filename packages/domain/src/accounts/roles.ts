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

/** The mandis to which an admin has limited an analyst, or null for all. */
export type MandiLimit = string[] | null;
export const MAX_OWN_MANDIS = 50;

/** May write prices, if only those of their own mandis. */
export const isReporter = (user: { staffRole: StaffRole }): boolean => user.staffRole !== 'none';

/** May also write what the whole country reads: any mandi's prices, support prices, forecasts and news. */
export const isStaff = (user: { staffRole: StaffRole; mandiLimit: MandiLimit }): boolean =>
  isReporter(user) && !user.mandiLimit;

export const mayReportOn = (limit: MandiLimit, mandiId: string): boolean => !limit || limit.includes(mandiId);

export const ORG_ROLES = ['member', 'org_admin'] as const;
export type OrgRole = (typeof ORG_ROLES)[number];
