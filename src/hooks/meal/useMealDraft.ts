import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { MealDraft } from '../../domain/meals/mealDraft';

// A draft is health data and can hold a photo, so it is not a route param. It waits in the query
// cache, which "Delete all data" clears, under the id of the one form that may receive it.
const DRAFT_QUERY_KEY = 'mealDraft';

type DraftParams = { formId?: string; date?: string };

/** Returns a function that hands a draft to the meal form below this screen, or to a new one. */
export function useReviewMealDraft(): (draft: MealDraft) => void {
  const { generateId } = useServices();
  const queryClient = useQueryClient();
  const router = useRouter();
  const { formId: openFormId, date } = useLocalSearchParams<DraftParams>();
  return (draft) => {
    const formId = openFormId ?? generateId();
    queryClient.setQueryData([DRAFT_QUERY_KEY, formId], draft);
    if (openFormId && router.canGoBack()) return router.back();
    const params = { type: 'meal', formId, ...(date && { date }) };
    router.replace({ pathname: '/entry/new', params });
  };
}

/** Calls onDraft once for each draft of this form, when it has the focus. Returns the form's id. */
export function useIncomingMealDraft(onDraft: (draft: MealDraft) => void): string {
  const { generateId } = useServices();
  const queryClient = useQueryClient();
  const params = useLocalSearchParams<DraftParams>();
  const [formId] = useState(() => params.formId ?? generateId());
  const isFocused = useIsFocused();
  const receiveDraft = useEffectEvent(onDraft);
  useEffect(() => {
    const queryKey = [DRAFT_QUERY_KEY, formId];
    const draft = isFocused && queryClient.getQueryData<MealDraft>(queryKey);
    if (!draft) return;
    queryClient.removeQueries({ queryKey });
    receiveDraft(draft);
  }, [formId, isFocused, queryClient]);
  return formId;
}
