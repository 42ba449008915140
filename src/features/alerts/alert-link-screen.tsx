import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import type { RecordType } from '@/api/schema';
import { Screen } from '@/components/screen/screen';
import { openRecord } from '@/features/navigation/open-record';
import { navigateBack } from '@/utils/navigation';

type LinkParameters = { targetType?: RecordType; targetId?: string; workspaceId?: string };

/** The link in an alert's mail. It leaves the stack, and opens its target as a push does. */
export function AlertLinkScreen(): ReactElement {
  const { targetType, targetId, workspaceId } = useLocalSearchParams<LinkParameters>();
  useFocusEffect(
    useCallback(() => {
      navigateBack();
      if (targetType && targetId) openRecord({ type: targetType, id: targetId }, { workspaceId });
    }, [targetType, targetId, workspaceId]),
  );
  return <Screen />;
}
