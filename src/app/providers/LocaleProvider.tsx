import { Formatter } from '@aplomb/core';
import {
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { DEVICE, PREFERENCES } from '../../shared/application/tokens';
import { useObserved, useService } from '../../shared/ui';
import { FormatterContext } from '../../shared/ui/hooks/useFormatter';
import { I18N, languageOf } from '../bootstrap/i18n';

export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const i18n = useService(I18N);
  const { locale } = useService(DEVICE);
  const { language: chosen, unitSystem } = useObserved(
    useService(PREFERENCES),
    preferences => preferences,
  );
  const language = chosen === 'system' ? languageOf(locale) : chosen;
  const formatter = useMemo(
    () => new Formatter(language, unitSystem),
    [language, unitSystem],
  );

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
