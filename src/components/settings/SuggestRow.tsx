import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { readAppInfo } from '../../services/appInfo';
import { openSuggestion } from '../../usecases/openSuggestion';
import { Icon, ListRow } from '../ui';

export function SuggestRow(): ReactNode {
  const services = useServices();
  const showToast = useShowToast();
  const openDraft = (): void => {
    openSuggestion(services, readAppInfo()).catch(() => {
      showToast({ tone: 'error', message: "Couldn't open a mail or sharing app." });
    });
  };
  return (
    <ListRow
      icon="bulb-outline"
      title="Suggest"
      subtitle="Share an idea or a problem"
      trailing={<Icon name="open-outline" size={18} color="textMuted" />}
      onPress={openDraft}
      testID="settings.suggest"
    />
  );
}
