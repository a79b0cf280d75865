import type { UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useFormatter } from '../context/FormatterContext';
import { useServices } from '../context/ServicesContext';
import type { LocalDate } from '../domain/dates/localDate';
import { summarizeEntry } from '../domain/entries/summarizeEntry';
import { createRepeatDraft } from '../domain/logAgain/createRepeatDraft';
import type { Suggestion } from '../domain/logAgain/suggestions';
import { loadLogAgain } from '../usecases/loadLogAgain';
import { useLogQuery } from './useLogQuery';
import { useSaveEntry } from './useSaveEntry';

export function useSuggestions(date: LocalDate): UseQueryResult<Suggestion[]> {
  // The ranking depends on the time of day, so a result is never reused.
  return useLogQuery(['logAgain', date], (services) => loadLogAgain(services, date), { gcTime: 0 });
}

/**
 * Returns a function that logs a suggestion and then calls onLogged. After one success it ignores
 * further calls, so that a double tap on a closing sheet creates one entry.
 */
export function useLogSuggestion(
  date: LocalDate,
  onLogged: () => void,
): (suggestion: Suggestion) => Promise<void> {
  const { clock } = useServices();
  const formatter = useFormatter();
  const saveEntry = useSaveEntry();
  const hasLoggedRef = useRef(false);
  return async (suggestion) => {
    if (hasLoggedRef.current) return;
    const draft = createRepeatDraft(suggestion, date, clock.getNow(), clock.getOffsetMinutes);
    const { title } = summarizeEntry(suggestion.template, formatter);
    const message = `${title} logged at ${formatter.formatTime(draft.start)}`;
    if (!(await saveEntry(draft, { message }))) return;
    hasLoggedRef.current = true;
    onLogged();
  };
}
