import pluralize from 'pluralize';
import { useState } from 'react';
import { MAX_AI_TEXT_LENGTH } from '../../domain/ai/aiRequest';
import { mentionsNotes } from '../../domain/ai/questionTopics';
import type { ChatDraft } from '../../usecases/ai/loadChatRequest';

export interface ChatDraftState {
  text: string;
  setText: (text: string) => void;
  draft: ChatDraft;
  /** Null unless the text mentions notes. */
  toggleNotes: (() => void) | null;
  /** Why the text cannot be sent as it is. */
  error: string | null;
  clearDraft: () => void;
}

export function useChatDraft(): ChatDraftState {
  const [text, setText] = useState('');
  const [areNotesRemoved, setAreNotesRemoved] = useState(false);
  const question = text.trim();
  const canIncludeNotes = mentionsNotes(question);
  const excessLength = question.length - MAX_AI_TEXT_LENGTH;
  return {
    text,
    setText,
    draft: { question, hasNotes: canIncludeNotes && !areNotesRemoved },
    toggleNotes: canIncludeNotes ? () => setAreNotesRemoved(!areNotesRemoved) : null,
    error:
      excessLength > 0
        ? `That is too long to send. Shorten it by ${pluralize('character', excessLength, true)}.`
        : null,
    clearDraft: () => {
      setText('');
      setAreNotesRemoved(false);
    },
  };
}
