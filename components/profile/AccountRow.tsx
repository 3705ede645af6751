import type { ComponentProps } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import type { Account } from '@/store/accountsSlice';

interface AccountRowProps extends Pick<ComponentProps<typeof ListRow>, 'trailing' | 'onPress'> {
  account: Account;
}

export function AccountRow({ account, trailing, onPress }: AccountRowProps) {
  const expiredPill = account.isExpired ? <Pill label="Sign in" tone="amber" /> : undefined;
  return (
    <ListRow
      title={account.workspaceName}
      subtitle={account.email}
      truncatesSubtitle
      leading={<Avatar name={account.workspaceName} shape="tile" />}
      trailing={trailing ?? expiredPill}
      onPress={onPress}
    />
  );
}
