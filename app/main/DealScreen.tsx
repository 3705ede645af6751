import { DetailHeader } from '@/components/common/DetailHeader';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { DealHero } from '@/components/deal/DealHero';
import { useDeal } from '@/hooks/useDeal';
import type { ScreenProps } from '@/lib/navigation';

export function DealScreen({ navigation, route }: ScreenProps<'Deal'>) {
  const query = useDeal(route.params.dealId);
  const deal = query.currentData;
  return (
    <Screen
      savedAt={query.fulfilledTimeStamp}
      header={<DetailHeader title={deal?.merchantName ?? 'Deal'} subtitle={deal?.brokerName} />}
    >
      <QueryContent query={query} subject="this deal" onGoBack={navigation.goBack}>
        {(loadedDeal) => <DealHero deal={loadedDeal} />}
      </QueryContent>
    </Screen>
  );
}
