import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { createThemedStyles } from '@/hooks/useTheme';

export type CardAction = Pick<
  ComponentProps<typeof Button>,
  'label' | 'isBusy' | 'disabled' | 'onPress'
>;

/** Text buttons along the bottom edge of a Card. */
export function CardActions({ actions }: { actions: CardAction[] }) {
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      {actions.map((action) => (
        <Button key={action.label} variant="text" {...action} style={styles.action} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: 2,
    marginBottom: -12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  action: { flexGrow: 1, minWidth: '50%' },
}));
