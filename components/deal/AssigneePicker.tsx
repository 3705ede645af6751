import { useState } from 'react';

import { Avatar } from '@/components/common/Avatar';
import { CardGroup } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { InlineError } from '@/components/common/InlineError';
import { ListRow } from '@/components/common/ListRow';
import { QueryContent } from '@/components/common/QueryContent';
import { SearchField } from '@/components/common/SearchField';
import { ROLE_LABELS } from '@/constants/roles';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProfile } from '@/hooks/useProfile';
import { getErrorMessage } from '@/lib/api/errors';
import { filterByName } from '@/lib/mentions';
import { showSuccessToast } from '@/lib/toast';
import { type Colleague, useListColleaguesQuery } from '@/services/colleaguesApi';
import { type Deal, useUpdateDealMutation } from '@/services/dealsApi';

const MAX_COUNT_WITHOUT_SEARCH = 8;
const ERROR_MESSAGES = { unknown_assignee: 'That colleague’s account is no longer active.' };

export function AssigneePicker({ deal, onDone }: { deal: Deal; onDone(): void }) {
  const userId = useProfile()?.user.id;
  const query = useListColleaguesQuery();
  const [updateDeal] = useUpdateDealMutation();
  const [search, setSearch] = useState('');

  const assign = useAsyncAction(async (assignee?: Colleague) => {
    await updateDeal({ dealId: deal.id, assigneeId: assignee?.id ?? null }).unwrap();
    showSuccessToast(assignee ? `Assigned to ${assignee.name}` : 'Unassigned');
    onDone();
  });

  function listMatches(colleagues: Colleague[]) {
    const isSelf = (colleague: Colleague) => Number(colleague.id === userId);
    return filterByName(colleagues, search).sort((a, b) => isSelf(b) - isSelf(a));
  }

  return (
    <QueryContent query={query} subject="your colleagues">
      {(colleagues) => (
        <>
          {colleagues.length > MAX_COUNT_WITHOUT_SEARCH && (
            <SearchField placeholder="Search colleagues" search={search} onSearch={setSearch} />
          )}
          {!!assign.error && (
            <InlineError message={getErrorMessage(assign.error, ERROR_MESSAGES)} />
          )}
          <CardGroup>
            {listMatches(colleagues).map((colleague) => (
              <ListRow
                key={colleague.id}
                title={colleague.id === userId ? `${colleague.name} (you)` : colleague.name}
                subtitle={ROLE_LABELS[colleague.role]}
                leading={<Avatar name={colleague.name} />}
                isSelected={colleague.id === deal.assigneeId}
                disabled={assign.isPending}
                onPress={() => assign.run(colleague)}
              />
            ))}
            <ListRow
              title="Nobody"
              leading={<IconTile icon="person-remove-outline" tone="gray" />}
              isSelected={!deal.assigneeId}
              disabled={assign.isPending}
              onPress={() => assign.run()}
            />
          </CardGroup>
        </>
      )}
    </QueryContent>
  );
}
