import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { MealDraft } from '../../domain/meals/mealDraft';

// A draft is health data and can hold a photo, so it waits in memory and not in route params.
const DRAFT_QUERY_KEY = ['mealDraft'];

/** Returns a function that hands a draft to the meal form below this screen, or to a new one. */
export function useReviewMealDraft(): (draft: MealDraft) => void {
  const queryClient = useQueryClient();
  const router = useRouter();
  const { origin, date } = useLocalSearchParams<{ origin?: string; date?: string }>();
  return (draft) => {
    queryClient.setQueryData(DRAFT_QUERY_KEY, draft);
    if (origin === 'form' && router.canGoBack()) router.back();
    else
      router.replace({ pathname: '/entry/new', params: { type: 'meal', ...(date && { date }) } });
  };
}

/** Calls onDraft once for a waiting draft, when the screen gets the focus. */
export function useIncomingMealDraft(onDraft: (draft: MealDraft) => void): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const receiveDraft = useEffectEvent(onDraft);
  useEffect(() => {
    const draft = isFocused && queryClient.getQueryData<MealDraft>(DRAFT_QUERY_KEY);
    if (!draft) return;
    queryClient.removeQueries({ queryKey: DRAFT_QUERY_KEY });
    receiveDraft(draft);
  }, [isFocused, queryClient]);
}
