import { DetailHeader } from '@/components/common/DetailHeader';
import { HeaderButton } from '@/components/common/HeaderButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { CallButton } from '@/components/deal/CallButton';
import { FundedDealContent } from '@/components/funding/FundedDealContent';
import { FundedDealSkeleton } from '@/components/funding/FundedDealSkeleton';
import { useFundedDealSections } from '@/hooks/useFundedDealSections';
import { useOpenDealScreen } from '@/hooks/useOpenDealScreen';
import { isNotAvailableError } from '@/lib/api/errors';
import { formatDate } from '@/lib/format/dates';
import type { ScreenProps } from '@/lib/navigation';
import { useGetFundedDealQuery } from '@/services/fundingApi';

export function FundedDealScreen({ navigation, route }: ScreenProps<'FundedDeal'>) {
  const { dealId, paymentId } = route.params;
  const query = useGetFundedDealQuery({ dealId });
  const sections = useFundedDealSections(dealId, paymentId, query);
  const openDeal = useOpenDealScreen('Deal', dealId);
  const deal = isNotAvailableError(query.error) ? undefined : query.currentData;
  return (
    <Screen
      savedAt={query.fulfilledTimeStamp}
      header={
        <DetailHeader
          title={deal?.merchantName ?? 'Funded deal'}
          subtitle={deal && `Funded ${formatDate(deal.fundedAt)}`}
          actions={
            deal && (
              <>
                {!!deal.merchantPhone && <CallButton phoneNumber={deal.merchantPhone} />}
                <HeaderButton icon="briefcase-outline" label="Open the deal" onPress={openDeal} />
              </>
            )
          }
        />
      }
    >
      <QueryContent
        query={query}
        subject="this funded deal"
        skeleton={<FundedDealSkeleton />}
        onGoBack={navigation.goBack}
      >
        {(loadedDeal) => (
          <FundedDealContent deal={loadedDeal} sections={sections} highlightedId={paymentId} />
        )}
      </QueryContent>
    </Screen>
  );
}
