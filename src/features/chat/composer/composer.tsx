import { randomUUID } from 'expo-crypto';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { ConversationDetail, ConversationMember } from '@/api/schema';
import { textLimits } from '@/api/text-limits';
import { useSession } from '@/auth/session-context';
import { IconButton } from '@/components/button';
import { FieldError } from '@/components/form/field';
import { buildTextRules } from '@/components/form/validation';
import { Row } from '@/components/layout';
import { ScreenFooter } from '@/components/screen/stack-screen';
import { showErrorToast } from '@/components/toast';
import { AttachmentPickerSheet } from '@/features/attachments/attachment-picker-sheet';
import type { LocalFile } from '@/features/attachments/local-file';
import { deleteLocalFile } from '@/features/attachments/transfers';
import { VoiceRecordButton } from '@/features/attachments/voice-record-button';
import { useOutbox } from '@/outbox/outbox-context';
import { useServices } from '@/services/services';
import { MINIMUM_TOUCH_SIZE, spacing, textVariants } from '@/theme/tokens';

import { messageOutboxHandler } from '../message-outbox';
import { formatConversationName } from '../presentation';
import { DraftAttachment } from './draft-attachment';
import { type Draft, EMPTY_DRAFT, updateDraft, useDraft } from './drafts';
import { completeMention, suggestMembers } from './mention-input';
import { MentionSuggestions } from './mention-suggestions';

const BODY_RULES = buildTextRules(textLimits.LongText);
const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 10;
/** Five lines leave the caret and Send visible above the keyboard of a 640-point screen. */
const MAXIMUM_INPUT_HEIGHT = 5 * LINE_HEIGHT + 2 * VERTICAL_PADDING + 2;
/** The buttons, gaps and padding beside the text. */
const CONTROLS_WIDTH = 170;
const AVERAGE_CHARACTER_WIDTH = 9;

/** Names the conversation unless that would wrap, and make the empty input taller. */
function usePlaceholder(name: string): string {
  const { t } = useTranslation();
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const placeholder = t('chat.composer.placeholder', { name });
  const textWidth = placeholder.length * AVERAGE_CHARACTER_WIDTH * fontScale;
  return textWidth <= width - CONTROLS_WIDTH ? placeholder : t('chat.composer.label');
}

type Props = { conversation: ConversationDetail; onSend: () => void };

export function Composer({ conversation, onSend }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const session = useSession();
  const services = useServices();
  const outbox = useOutbox();
  const draft = useDraft(conversation.id);
  const input = useRef<TextInput>(null);
  const [selectionEnd, setSelectionEnd] = useState<number>();
  const [isPicking, setIsPicking] = useState(false);

  const name = formatConversationName(conversation);
  const placeholder = usePlaceholder(name);
  const caretIndex = selectionEnd ?? draft.body.length;
  const otherMembers = conversation.members.filter(({ id }) => id !== session.userId);
  const suggestions = suggestMembers(draft.body, caretIndex, otherMembers);
  const validation = BODY_RULES.validate(draft.body);
  const error = validation === true ? undefined : validation;

  function setBody(body: string): void {
    setSelectionEnd(undefined);
    updateDraft(session, conversation.id, { body });
  }

  function setFile(file: LocalFile | null): void {
    if (draft.file) void deleteLocalFile(services, draft.file);
    updateDraft(session, conversation.id, { file });
  }

  function insertMention(member: ConversationMember): void {
    setBody(completeMention(draft.body, caretIndex, member.name));
    input.current?.focus();
  }

  /** Clears the draft at once, so that a second tap sends nothing, and restores it on failure. */
  function sendMessage({ body, file }: Draft): void {
    updateDraft(session, conversation.id, EMPTY_DRAFT);
    const payload = { conversationName: name, body: body.trim(), file };
    outbox
      .enqueue(messageOutboxHandler, {
        clientId: randomUUID(),
        orderingKey: conversation.id,
        payload,
      })
      .then(onSend, (enqueueError: unknown) => {
        updateDraft(session, conversation.id, { body, file });
        showErrorToast(enqueueError);
      });
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <ScreenFooter>
      {suggestions.length > 0 && (
        <MentionSuggestions members={suggestions} onSelect={insertMention} />
      )}
      {draft.file && <DraftAttachment file={draft.file} onRemove={() => setFile(null)} />}
      <FieldError message={error} />
      <Row style={styles.row}>
        <IconButton icon="add" label={t('chat.composer.attach')} onPress={openPicker} />
        <TextInput
          ref={input}
          multiline
          aria-label={t('chat.composer.label')}
          placeholder={placeholder}
          value={draft.body}
          onChangeText={setBody}
          onSelectionChange={({ nativeEvent }) => setSelectionEnd(nativeEvent.selection.end)}
          maxFontSizeMultiplier={2}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          style={[
            styles.input,
            {
              color: colors.onSurface,
              backgroundColor: colors.surface,
              borderColor: error ? colors.error : colors.outline,
            },
          ]}
        />
        {draft.body.trim() || draft.file ? (
          <IconButton
            variant="primary"
            icon="arrow-up"
            label={t('chat.composer.send')}
            disabled={Boolean(error)}
            onPress={() => sendMessage(draft)}
          />
        ) : (
          <VoiceRecordButton onRecord={(file) => sendMessage({ body: '', file })} />
        )}
      </Row>
      {isPicking && <AttachmentPickerSheet onPick={setFile} onClose={() => setIsPicking(false)} />}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    ...textVariants.input,
    flex: 1,
    minWidth: 0,
    minHeight: MINIMUM_TOUCH_SIZE,
    maxHeight: MAXIMUM_INPUT_HEIGHT,
    lineHeight: LINE_HEIGHT,
    borderWidth: 1,
    borderRadius: MINIMUM_TOUCH_SIZE / 2,
    paddingHorizontal: spacing.lg,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
