import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { CardGroup } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { AccountUnreadCount } from '@/components/notifications/AccountUnreadCount';
import { SPACING } from '@/constants/layout';
import { ROLE_LABELS } from '@/constants/roles';
import { useProfile } from '@/hooks/useProfile';
import { useRuntime } from '@/hooks/useRuntime';
import { useSignOut } from '@/hooks/useSignOut';
import { useAccountSelector, useDeviceSelector } from '@/hooks/useStores';
import { formatCount } from '@/lib/format/text';
import { playLightHaptic } from '@/lib/haptics';
import type { StackNavigation } from '@/lib/navigation';
import { type Account, selectAccounts, setSignInRequest } from '@/store/accountsSlice';
import { selectDraftCount } from '@/store/draftsSlice';

import { AccountRow } from './AccountRow';

interface ProfileMenuProps {
  currentAccount: Account;
  onClose(): void;
}

export function ProfileMenu({ currentAccount, onClose }: ProfileMenuProps) {
  const navigation = useNavigation<StackNavigation>();
  const { accountManager, deviceStore } = useRuntime();
  const accounts = useDeviceSelector(selectAccounts);
  const draftCount = useAccountSelector(selectDraftCount);
  const role = useProfile()?.user.role;
  const signOut = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  function openSignIn(email: string) {
    onClose();
    deviceStore.dispatch(setSignInRequest({ email }));
  }

  function selectAccount(account: Account) {
    if (account.isExpired) return openSignIn(account.email);
    playLightHaptic();
    onClose();
    void accountManager.switchAccount(account.id);
  }

  function openSettings() {
    onClose();
    navigation.navigate('Settings');
  }

  function closeAndSignOut() {
    onClose();
    void signOut(currentAccount.id);
  }

  function renderAccountStatus({ id, isExpired }: Account) {
    if (id === currentAccount.id) return <CurrentAccountMark />;
    return isExpired ? undefined : <AccountUnreadCount accountId={id} />;
  }

  if (isConfirmingSignOut) {
    return (
      <>
        <AppText role="heading" variant="heading">
          Sign out?
        </AppText>
        <AppText color="textSubtitle">
          Signing out of {currentAccount.workspaceName} deletes{' '}
          {formatCount(draftCount, 'unsent draft')} from this phone.
        </AppText>
        <Button variant="danger" label="Sign out" onPress={closeAndSignOut} />
        <Button variant="secondary" label="Cancel" onPress={() => setIsConfirmingSignOut(false)} />
      </>
    );
  }
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={currentAccount.displayName} tone="orange" size={52} />
        <View style={styles.names}>
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {currentAccount.displayName}
          </AppText>
          <AppText variant="caption" color="textCaption">
            {role && `${ROLE_LABELS[role]} · `}
            {currentAccount.workspaceName}
          </AppText>
        </View>
      </View>
      <CardGroup>
        {accounts.map((account) => (
          <AccountRow
            key={account.id}
            account={account}
            trailing={renderAccountStatus(account)}
            onPress={() => selectAccount(account)}
          />
        ))}
        <ListRow
          title="Add account"
          leading={<IconTile icon="add" tone="gray" />}
          trailing={null}
          onPress={() => openSignIn('')}
        />
      </CardGroup>
      <CardGroup>
        <ListRow
          title="Settings"
          leading={<Icon name="settings-outline" />}
          onPress={openSettings}
        />
        <ListRow
          title="Sign out"
          titleTone="red"
          leading={<Icon name="log-out-outline" tone="red" />}
          trailing={null}
          onPress={draftCount > 0 ? () => setIsConfirmingSignOut(true) : closeAndSignOut}
        />
      </CardGroup>
    </>
  );
}

function CurrentAccountMark() {
  return (
    <View role="img" aria-label="Current account">
      <Icon name="checkmark-circle" size={22} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  names: { flex: 1 },
});
