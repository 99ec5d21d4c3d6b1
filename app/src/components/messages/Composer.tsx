import { countCharacters, LIMITS, type MessageKind } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { Platform, ScrollView, View, type TextInputKeyPressEvent } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { useDraft } from '../../hooks/useDraft';
import { useTranslator } from '../../hooks/useTranslator';
import { useIsConnected, useUser } from '../../hooks/useUser';
import { readDraft } from '../../stores/drafts';
import { resumeSync } from '../../stores/session';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';

const SUGGESTIONS = ['consistency', 'hardDays', 'smallSteps', 'rest'] as const;

interface MessageDraft {
  kind: MessageKind;
  text: string;
}

export function Composer({
  linkId,
  onSend,
}: {
  linkId: string;
  onSend(kind: MessageKind, text: string): void;
}): ReactNode {
  const { t } = useTranslator();
  const { role } = useUser();
  const isConnected = useIsConnected();
  const draftKey = `message:${linkId}`;
  const draft = useDraft<MessageDraft>(draftKey);
  const [blankKind, setBlankKind] = useState<MessageKind>('text');
  const { kind, text } = draft.value ?? { kind: blankKind, text: '' };
  const sendsOnEnter = useAppearance().isWide && Platform.OS === 'web';
  const isEncouragement = kind === 'encouragement';
  const characterCount = countCharacters(text);
  const canSend = isConnected && characterCount > 0 && characterCount <= LIMITS.message;

  function changeDraft(next: MessageDraft): void {
    setBlankKind(next.kind);
    if (next.text === '') draft.clear();
    else draft.write(next);
  }

  function sendDraft(): void {
    // The second tap of a double tap can arrive before the re-render.
    if (!readDraft(draftKey)) return;
    onSend(kind, text);
    changeDraft({ kind: 'text', text: '' });
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey } = event.nativeEvent as { key: string; shiftKey?: boolean };
    if (!sendsOnEnter || key !== 'Enter' || shiftKey) return;
    event.preventDefault();
    if (canSend) sendDraft();
  }

  return (
    <>
      {!isConnected && (
        <Notice tone="subtle" icon="wifi-off" body={t('thread.offline')}>
          <Button label={t('common.retry')} variant="secondary" size="small" onPress={resumeSync} />
        </Notice>
      )}
      {isEncouragement && text === '' && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2"
        >
          {SUGGESTIONS.map((suggestion) => (
            <Button
              key={suggestion}
              label={t(`suggestion.${suggestion}.label`)}
              variant="soft"
              size="small"
              onPress={() => changeDraft({ kind, text: t(`suggestion.${suggestion}.text`) })}
            />
          ))}
        </ScrollView>
      )}
      <View className="flex-row items-center gap-2">
        {role === 'psychologist' && (
          <Button
            label={t('thread.encouragement')}
            role="checkbox"
            aria-checked={isEncouragement}
            icon="heart"
            size="icon"
            variant={isEncouragement ? 'primary' : 'soft'}
            onPress={() => changeDraft({ text, kind: isEncouragement ? 'text' : 'encouragement' })}
          />
        )}
        <View className="flex-1">
          <TextField
            label={t('thread.message')}
            hidesLabel
            placeholder={t(isEncouragement ? 'thread.encouragement' : 'thread.message')}
            lines={[1, 5]}
            characterLimit={LIMITS.message}
            value={text}
            onKeyPress={handleKeyPress}
            onChangeText={(nextText) => changeDraft({ kind, text: nextText })}
          />
        </View>
        <Button
          label={t('thread.send')}
          icon="send"
          size="icon"
          disabled={!canSend}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}
