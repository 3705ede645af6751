import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { CardGroup, CardSlice } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { SearchField } from '@/components/common/SearchField';
import { StateMessage } from '@/components/common/StateMessage';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { getId } from '@/lib/records';
import { type Broker, useListBrokersInfiniteQuery } from '@/services/brokersApi';

interface BrokerPickerProps {
  selectedId?: string;
  onSelect(broker: Broker | undefined): void;
}

export function BrokerPicker({ selectedId, onSelect }: BrokerPickerProps) {
  const [search, setSearch] = useState('');
  const query = useListBrokersInfiniteQuery({ search: search || undefined });
  return (
    <>
      <View style={styles.controls}>
        <SearchField placeholder="Search brokers" search={search} onSearch={setSearch} />
        <CardGroup>
          <ListRow
            title="Any broker"
            isSelected={!selectedId}
            onPress={() => onSelect(undefined)}
          />
        </CardGroup>
      </View>
      <PagedList
        query={query}
        subject="your brokers"
        getKey={getId}
        rowGap={0}
        renderRow={(broker, index, brokers) => (
          <CardSlice isFirst={index === 0} isLast={index === brokers.length - 1}>
            <ListRow
              title={broker.name}
              subtitle={broker.email}
              truncatesSubtitle
              leading={<Avatar name={broker.name} shape="tile" />}
              isSelected={broker.id === selectedId}
              onPress={() => onSelect(broker)}
            />
          </CardSlice>
        )}
        emptyState={
          <StateMessage
            icon="people-outline"
            title={search ? 'No matching brokers' : 'No brokers yet'}
            message={search ? 'Try another name.' : 'Brokers appear here when your team adds them.'}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.md },
});
