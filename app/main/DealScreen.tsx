import { DetailHeader } from '@/components/common/DetailHeader';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { CallButton } from '@/components/deal/CallButton';
import { DealContent } from '@/components/deal/DealContent';
import { DealSkeleton } from '@/components/deal/DealSkeleton';
import { useDeal } from '@/hooks/useDeal';
import { isNotAvailableError } from '@/lib/api/errors';
import type { ScreenProps } from '@/lib/navigation';

export function DealScreen({ navigation, route }: ScreenProps<'Deal'>) {
  const { dealId, section = 'analysis' } = route.params;
  const query = useDeal(dealId);
  const deal = isNotAvailableError(query.error) ? undefined : query.currentData;
  return (
    <Screen
      savedAt={query.fulfilledTimeStamp}
      header={
        <DetailHeader
          title={deal?.merchantName ?? 'Deal'}
          subtitle={deal?.brokerName}
          actions={deal?.merchantPhone ? <CallButton phoneNumber={deal.merchantPhone} /> : null}
        />
      }
    >
      <QueryContent
        query={query}
        subject="this deal"
        skeleton={<DealSkeleton />}
        onGoBack={navigation.goBack}
      >
        {(loadedDeal) => (
          <DealContent
            key={dealId}
            deal={loadedDeal}
            section={section}
            onSectionChange={(newSection) => navigation.setParams({ section: newSection })}
            refetchDeal={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
