import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useFormatter } from '../context/FormatterContext';
import { useServices } from '../context/ServicesContext';
import { getRangeEndingOn } from '../domain/dates/localDate';
import { findRangeProblem, type ReportOptions } from '../domain/report/report';
import { LIGHT_COLORS } from '../theme';
import { shareReport } from '../usecases/shareReport';
import { useTileChoices } from './useTileChoices';
import { useToday } from './useToday';

const DEFAULT_DAY_COUNT = 30;

export interface ReportForm {
  options: ReportOptions;
  changeOptions: (changes: Partial<ReportOptions>) => void;
  submitForm: () => void;
  isValid: boolean;
  isPending: boolean;
  /** Why there is no report, for the user. */
  problem: string | null;
}

/** Starts with the areas that Today shows, and without the diary and notes. */
export function useReportForm(): ReportForm {
  const services = useServices();
  const formatter = useFormatter();
  const [options, setOptions] = useState<ReportOptions>({
    range: getRangeEndingOn(useToday(), DEFAULT_DAY_COUNT),
    dimensions: useTileChoices().shownTiles,
    hasPatterns: true,
    hasDiary: false,
    hasNotes: false,
  });
  const { mutate, reset, data, isError, isPending } = useMutation({
    mutationFn: () => shareReport(services, options, formatter, LIGHT_COLORS),
  });

  const inputProblem =
    options.dimensions.length === 0 ? 'Choose at least one area.' : findRangeProblem(options.range);
  const getResultProblem = (): string | null => {
    if (isError)
      return "Couldn't make the report. Check that your phone has free storage, then try again.";
    return data === 'empty'
      ? 'Nothing is logged in these areas on these days. Choose other days or areas.'
      : null;
  };

  return {
    options,
    changeOptions: (changes) => {
      if (!isPending) reset();
      setOptions((currentOptions) => ({ ...currentOptions, ...changes }));
    },
    submitForm: () => mutate(),
    isValid: inputProblem === null,
    isPending,
    problem: inputProblem ?? getResultProblem(),
  };
}
