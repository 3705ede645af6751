export const ROLE_LABELS = {
  admin: 'Admin',
  underwriter: 'Underwriter',
  sales: 'Sales',
  funding: 'Funding',
  viewer: 'Viewer',
} as const;
