import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { Icon, ListGroup, ListRow, Section } from '../ui';

const LICENSES = [
  {
    icon: 'text-outline',
    title: 'Space Grotesk',
    subtitle: 'Copyright 2020 The Space Grotesk Project Authors. SIL Open Font License 1.1.',
    url: 'https://github.com/floriankarsten/space-grotesk',
  },
  {
    icon: 'shapes-outline',
    title: 'Ionicons',
    subtitle: 'Copyright Ionic. MIT License.',
    url: 'https://github.com/ionic-team/ionicons',
  },
] as const;

export function Licenses(): ReactNode {
  const { externalApps } = useServices();
  const showToast = useShowToast();
  const openPage = (url: string): void => {
    externalApps.openUrl(url).catch(() => {
      showToast({ tone: 'error', message: "Couldn't open a browser." });
    });
  };
  return (
    <Section title="Font licenses">
      <ListGroup>
        {LICENSES.map(({ url, ...row }) => (
          <ListRow
            key={url}
            {...row}
            role="link"
            trailing={<Icon name="open-outline" size={18} color="textMuted" />}
            onPress={() => openPage(url)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
