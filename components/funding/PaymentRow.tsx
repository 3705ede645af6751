import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CardSlice } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { Touchable } from '@/components/common/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatCents } from '@/lib/format/money';
import type { Payment } from '@/services/fundingApi';

import {
  describeNextStep,
  describePaymentKind,
  describePaymentStatus,
  formatDueDate,
} from './fundingText';

interface PaymentRowProps {
  payment: Payment;
  paymentCount: number;
  isFirst: boolean;
  isLast: boolean;
  isHighlighted: boolean;
  onPress(payment: Payment): void;
}

export const PaymentRow = memo(function PaymentRow(props: PaymentRowProps) {
  const { payment, paymentCount, isFirst, isLast, isHighlighted, onPress } = props;
  const styles = useStyles();
  const { label, tone, icon } = describePaymentStatus(payment);
  const isReturned = payment.status === 'returned';
  const needsAttention = isReturned || payment.isOverdue;
  const showsKind = payment.isExtra || payment.status === 'scheduled';
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <Touchable
        testID={isHighlighted ? 'highlighted-payment' : undefined}
        onPress={() => onPress(payment)}
        style={[styles.row, isReturned && styles.returnedRow]}
      >
        <IconTile icon={icon} tone={tone} size={38} />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="bodyStrong">{formatDueDate(payment.dueDate)}</AppText>
            <AppText variant="bodyStrong" tabular>
              {formatCents(payment.amount)}
            </AppText>
          </View>
          <AppText
            variant={needsAttention ? 'captionStrong' : 'caption'}
            color="textCaption"
            tone={needsAttention ? tone : undefined}
          >
            {showsKind ? `${describePaymentKind(payment, paymentCount)} · ${label}` : label}
          </AppText>
          {payment.returnDetails && (
            <AppText variant="caption" color="textSubtitle">
              {describeNextStep(payment.returnDetails)}
            </AppText>
          )}
        </View>
        {isHighlighted && <View style={styles.highlight} />}
      </Touchable>
    </CardSlice>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  returnedRow: { backgroundColor: colors.tones.red.tint },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  highlight: {
    position: 'absolute',
    inset: 3,
    borderWidth: 2,
    borderRadius: RADIUS.tile,
    borderColor: colors.accent,
  },
}));
