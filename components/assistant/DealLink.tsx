import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import type { StackNavigation } from '@/lib/navigation';

interface DealLinkProps {
  dealId: string | null;
  /** What a screen reader says in place of the children. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row of an answer. With `dealId`, it opens that deal above the chat. */
export function DealLink({ dealId, label, ...props }: DealLinkProps) {
  const navigation = useNavigation<StackNavigation>();
  if (!dealId) return <View accessible role="group" aria-label={label} {...props} />;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Opens the deal"
      onPress={() => navigation.navigate('Deal', { dealId })}
      {...props}
    />
  );
}
