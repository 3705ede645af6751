import { QueryContent } from '@/components/common/QueryContent';
import { StateMessage } from '@/components/common/StateMessage';
import type { QueryState } from '@/hooks/useQueryDisplay';
import type { Analysis } from '@/services/underwritingApi';

import { AnalysisSkeleton } from './AnalysisSkeleton';
import { DepositsChart } from './DepositsChart';
import { MonthTable } from './MonthTable';
import { RiskFlags } from './RiskFlags';

export function AnalysisSection({ query }: { query: QueryState<Analysis> }) {
  return (
    <QueryContent query={query} subject="the analysis" skeleton={<AnalysisSkeleton />}>
      {({ months, averages, riskFlags }) => (
        <>
          {(averages || riskFlags.length > 0) && <RiskFlags flags={riskFlags} />}
          {months.length > 0 ? (
            <>
              <DepositsChart months={months} />
              <MonthTable months={months} />
            </>
          ) : (
            <StateMessage
              icon="bar-chart-outline"
              title="No bank analysis yet"
              message="Deposits, balances and NSFs appear here once the statements are analyzed."
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
