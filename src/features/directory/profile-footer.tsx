import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Member } from '@/api/schema';
import { useSession } from '@/auth/session-context';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { ScreenFooter } from '@/components/screen/stack-screen';
import { showToast } from '@/components/toast';
import { useOpenDirectConversation } from '@/features/chat/mutations';

/** The ways to reach another person. The user's own profile has none. */
export function ProfileFooter({ member }: { member: Member }): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useSession();
  const openDirectConversation = useOpenDirectConversation();
  if (member.id === userId) return null;

  async function composeMail(): Promise<void> {
    try {
      await Linking.openURL(`mailto:${member.email.split('@').map(encodeURIComponent).join('@')}`);
    } catch {
      await setStringAsync(member.email);
      showToast({
        icon: 'copy-outline',
        tone: 'info',
        message: t('directory.profile.addressCopied'),
      });
    }
  }

  return (
    <ScreenFooter>
      <Row>
        <Button
          fill
          isCompact
          variant="secondary"
          icon="checkbox-outline"
          label={t('directory.profile.assignTask')}
          onPress={() => router.push({ pathname: '/tasks/new', params: { assigneeId: member.id } })}
        />
        <Button
          fill
          isCompact
          variant="secondary"
          icon="mail-outline"
          label={t('directory.profile.sendMail')}
          onPress={() => void composeMail()}
        />
      </Row>
      <Button
        icon="chatbubble-outline"
        label={t('directory.profile.message')}
        onPress={() => openDirectConversation(member.id)}
      />
    </ScreenFooter>
  );
}
