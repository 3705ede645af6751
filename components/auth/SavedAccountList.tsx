import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { CardGroup } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Icon } from '@/components/common/Icon';
import { SectionLabel } from '@/components/common/SectionLabel';
import { AccountRow } from '@/components/profile/AccountRow';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useSignOut } from '@/hooks/useSignOut';
import type { Account } from '@/store/accountsSlice';

interface SavedAccountListProps {
  accounts: Account[];
  onSelect(account: Account): void;
}

export function SavedAccountList({ accounts, onSelect }: SavedAccountListProps) {
  const signOut = useSignOut();
  const [isEditing, setIsEditing] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [accountToRemove, setAccountToRemove] = useState<Account>();

  function confirmRemoval(account: Account) {
    setAccountToRemove(account);
    setIsConfirming(true);
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionLabel>Saved accounts</SectionLabel>
        <Button
          variant="text"
          label={isEditing ? 'Done' : 'Edit'}
          onPress={() => setIsEditing(!isEditing)}
          style={styles.editButton}
        />
      </View>
      <CardGroup>
        {accounts.map((account) => (
          <AccountRow
            key={account.id}
            account={account}
            trailing={isEditing ? <RemoveMark /> : undefined}
            onPress={() => (isEditing ? confirmRemoval(account) : onSelect(account))}
          />
        ))}
      </CardGroup>
      {accountToRemove && (
        <ConfirmSheet
          isOpen={isConfirming}
          title="Remove this account?"
          message={`This signs ${accountToRemove.email} out on this phone and deletes its unsent drafts.`}
          confirmLabel="Remove account"
          onConfirm={() => signOut(accountToRemove.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

function RemoveMark() {
  return (
    <View role="img" aria-label="Remove">
      <Icon name="remove-circle" size={22} tone="red" />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -SPACING.md, marginBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  editButton: { minWidth: MIN_TOUCH_SIZE },
});
