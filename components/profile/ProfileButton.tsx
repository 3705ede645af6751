import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { CardGroup } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { useRuntime } from '@/hooks/useRuntime';
import { useDeviceSelector } from '@/hooks/useStores';
import { selectCurrentAccount } from '@/store/accountsSlice';

export function ProfileButton() {
  const { accountManager } = useRuntime();
  const account = useDeviceSelector(selectCurrentAccount);
  const [isOpen, setIsOpen] = useState(false);
  if (!account) return null;
  return (
    <>
      <Touchable aria-label="Profile menu" onPress={() => setIsOpen(true)} style={styles.button}>
        <Avatar name={account.displayName} tone="orange" />
      </Touchable>
      <Sheet isOpen={isOpen} title={account.displayName} onClose={() => setIsOpen(false)}>
        <CardGroup>
          <ListRow
            title="Sign out"
            titleTone="red"
            leading={<Icon name="log-out-outline" tone="red" />}
            trailing={null}
            onPress={() => accountManager.signOut(account.id)}
          />
        </CardGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { padding: 2 },
});
