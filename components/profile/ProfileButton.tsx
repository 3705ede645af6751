import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { useDeviceSelector } from '@/hooks/useStores';
import { selectCurrentAccount } from '@/store/accountsSlice';

import { ProfileMenu } from './ProfileMenu';

export function ProfileButton() {
  const account = useDeviceSelector(selectCurrentAccount);
  const [isOpen, setIsOpen] = useState(false);
  if (!account) return null;
  return (
    <>
      <Touchable aria-label="Profile menu" onPress={() => setIsOpen(true)} style={styles.button}>
        <Avatar name={account.displayName} tone="orange" />
      </Touchable>
      <Sheet isOpen={isOpen} title="Profile" hideTitle onClose={() => setIsOpen(false)}>
        <ProfileMenu currentAccount={account} onClose={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { padding: 2 },
});
