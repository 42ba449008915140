import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from '../app-text';
import { Button, IconButton } from '../button';
import { Column, Row } from '../layout';
import { OfflineBanner } from './offline-banner';
import { Screen } from './screen';

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Shows "+ New". */
  onCreate?: () => void;
  /** Stays above the scrolling content: tiles and filter chips. */
  toolbar?: ReactNode;
}>;

export function TabScreen({
  title,
  subtitle,
  actions,
  onCreate,
  toolbar,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Column gap="sm" style={styles.header}>
        <Row style={styles.titleRow}>
          <Column fill>
            <AppText role="heading" variant="tabTitle" numberOfLines={1} adjustsFontSizeToFit>
              {title}
            </AppText>
            <AppText variant="secondary" tone="neutral" numberOfLines={1}>
              {subtitle || ' '}
            </AppText>
          </Column>
          {actions}
          <IconButton
            icon="search"
            label={t('search.title')}
            onPress={() => router.push('/search')}
          />
          {onCreate && <Button isCompact icon="add" label={t('common.new')} onPress={onCreate} />}
        </Row>
        <OfflineBanner />
        {toolbar}
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  titleRow: { paddingBottom: spacing.xs },
});
