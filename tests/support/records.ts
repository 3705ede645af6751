const ADMIN_PERMISSIONS = [
  'access_funding',
  'change_status',
  'collaborate',
  'manage_deals',
  'manage_workspace',
  'underwrite',
];

export function buildSession({
  workspaceId = 'workspace-1',
  workspaceName = 'Harborline Capital',
  role = 'admin',
  permissions = ADMIN_PERMISSIONS,
} = {}) {
  return {
    accessToken: `access-${workspaceId}`,
    refreshToken: `refresh-${workspaceId}`,
    user: {
      id: 'user-1',
      workspaceId,
      email: `dana@${workspaceId}.example`,
      name: 'Dana Reyes',
      role,
      active: true,
    },
    workspace: {
      id: workspaceId,
      name: workspaceName,
      fundingEnabled: true,
      timeZone: 'America/New_York',
    },
    permissions,
  };
}

export function buildDeal(fields = {}) {
  return {
    id: 'deal-1',
    workspaceId: 'workspace-1',
    merchantName: 'Marlowe Street Bakery',
    merchantPhone: null,
    brokerId: 'broker-1',
    brokerName: 'Summit ISO',
    assigneeId: null,
    assigneeName: null,
    status: 'in_review',
    hasFunding: false,
    amountRequested: '85000.00',
    createdAt: '2027-01-04T15:00:00Z',
    updatedAt: '2027-01-05T15:00:00Z',
    ...fields,
  };
}

export function buildPage(items, nextCursor = null) {
  return { items, nextCursor };
}
