import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RequestType } from '@/api/schema';
import { RowGroup } from '@/components/card';
import { MenuRow } from '@/components/rows';
import { EmptyState } from '@/components/screen/empty-state';
import { QueryContent } from '@/components/screen/query-content';
import { ScrollContent } from '@/components/screen/scroll-content';
import { StackScreen } from '@/components/screen/stack-screen';
import { SectionHeader } from '@/components/section-header';

import { describeRequestType } from '../presentation';
import { useRequestTypes } from '../queries';
import { RequestForm } from './request-form';

export function NewRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const { title, sourceMessageId } = useLocalSearchParams<{
    title?: string;
    sourceMessageId?: string;
  }>();
  const query = useRequestTypes();
  const [selectedType, setSelectedType] = useState<RequestType>();

  return (
    <StackScreen title={t('requests.form.title')}>
      <QueryContent query={query}>
        {(requestTypes) =>
          selectedType ? (
            <RequestForm
              // A type that was archived meanwhile stays selected, so that nothing typed is lost.
              requestType={requestTypes.find(({ id }) => id === selectedType.id) ?? selectedType}
              requestTypes={requestTypes}
              initialTitle={title}
              sourceMessageId={sourceMessageId}
              onSelectType={setSelectedType}
            />
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <RequestTypeList requestTypes={requestTypes} onSelect={setSelectedType} />
            </ScrollContent>
          )
        }
      </QueryContent>
    </StackScreen>
  );
}

function RequestTypeList({
  requestTypes,
  onSelect,
}: {
  requestTypes: RequestType[];
  onSelect: (requestType: RequestType) => void;
}): ReactElement {
  const { t } = useTranslation();
  if (requestTypes.length === 0) {
    return (
      <EmptyState
        icon="construct-outline"
        tone="neutral"
        title={t('requests.empty.types.title')}
        hint={t('requests.empty.types.hint')}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('requests.form.chooseType')} />
      <RowGroup>
        {requestTypes.map((requestType) => (
          <MenuRow
            key={requestType.id}
            icon="document-text-outline"
            label={requestType.name}
            description={describeRequestType(requestType)}
            onPress={() => onSelect(requestType)}
          />
        ))}
      </RowGroup>
    </>
  );
}
