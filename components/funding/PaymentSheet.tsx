import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CardGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { QueryContent } from '@/components/common/QueryContent';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Sheet } from '@/components/common/Sheet';
import { SkeletonCards } from '@/components/common/Skeleton';
import { formatDate, formatTime } from '@/lib/format/dates';
import { formatCents } from '@/lib/format/money';
import { type Payment, useGetPaymentQuery } from '@/services/fundingApi';

import {
  describeNextStep,
  describePaymentKind,
  describePaymentStatus,
  formatDueDate,
  PAYMENT_STATUSES,
} from './fundingText';

interface PaymentSheetProps {
  isOpen: boolean;
  payment: Payment;
  paymentCount: number;
  onClose(): void;
}

export function PaymentSheet({ isOpen, payment, paymentCount, onClose }: PaymentSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={describePaymentKind(payment, paymentCount)}>
      <PaymentDetails listedPayment={payment} />
    </Sheet>
  );
}

function PaymentDetails({ listedPayment }: { listedPayment: Payment }) {
  const query = useGetPaymentQuery({ dealId: listedPayment.dealId, paymentId: listedPayment.id });
  const payment = query.currentData ?? listedPayment;
  const { label, tone, icon } = describePaymentStatus(payment);
  return (
    <>
      <View accessible>
        <AppText variant="display" tabular>
          {formatCents(payment.amount)}
        </AppText>
        <AppText color="textSubtitle">Due {formatDueDate(payment.dueDate)}</AppText>
      </View>
      <CardGroup>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={label}
          titleTone={tone}
          subtitle={payment.returnDetails ? describeNextStep(payment.returnDetails) : undefined}
        />
      </CardGroup>
      <SectionLabel>History</SectionLabel>
      <QueryContent query={query} subject="its history" skeleton={<SkeletonCards count={1} />}>
        {({ changes }) => (
          <CardGroup>
            {changes.length === 0 && (
              <ListRow title="No changes yet" subtitle="Results appear here as they’re recorded." />
            )}
            {changes.map(({ id, status, effectiveDate, actorName, changedAt }) => (
              <ListRow
                key={id}
                title={`${PAYMENT_STATUSES[status].label} ${formatDate(effectiveDate)}`}
                subtitle={`Recorded by ${actorName} · ${formatDate(changedAt)}, ${formatTime(changedAt)}`}
              />
            ))}
          </CardGroup>
        )}
      </QueryContent>
    </>
  );
}
