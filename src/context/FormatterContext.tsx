import { createContext, useContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { createFormatter, type Formatter } from '../domain/format/formatter';
import { getDefaultUnits } from '../domain/locale';
import { useSetting } from '../hooks/useSettings';
import { useServices } from './ServicesContext';

const FormatterContext = createContext<Formatter | null>(null);

export function FormatterProvider({ children }: PropsWithChildren): ReactNode {
  const { locale } = useServices();
  const units = useSetting('units');
  const formatter = useMemo(
    () => createFormatter(locale, units ?? getDefaultUnits(locale)),
    [locale, units],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a FormatterProvider');
  return formatter;
}
