import type { ReactElement } from 'react';

import type { IconName } from '@shared/ui/Icon';
import { ListRow, ListSection } from '@shared/ui/List';
import { Screen } from '@shared/ui/Screen';
import { navigateBack } from '@shell/navigation/paths';

const TOPICS: Record<string, { icon: IconName; title: string; detail: string }[]> = {
  'Getting started': [
    {
      icon: 'download-outline',
      title: 'Install the plugin',
      detail:
        'In Blender, open Edit › Preferences › Add-ons, install the Dollyhand zip and enable it. Press N in the 3D view, open the Dollyhand tab and press Start. The panel shows the pairing code.',
    },
    {
      icon: 'videocam-outline',
      title: 'Record a take',
      detail:
        'Hold the phone as you like and press Recenter. Hold record while you move, then let go: the keyframes start at the frame shown. Review plays them back.',
    },
    {
      icon: 'timer-outline',
      title: 'Credits',
      detail:
        'You start with 30 seconds. A saved take uses its length; a failed one is free. Each ad adds 15 seconds, up to 10 ads a day. Ad-Free removes the limit on 3 computers.',
    },
  ],
  "If your computer doesn't show up": [
    {
      icon: 'wifi-outline',
      title: 'Use a hotspot',
      detail:
        "Office and guest Wi-Fi often keep devices apart. Turn on this phone's hotspot and join it from the computer. If it still isn't listed, use Manual connection with the address in the plugin panel.",
    },
    {
      icon: 'shield-outline',
      title: 'Check the firewall',
      detail:
        'Let your 3D application accept incoming connections on private networks: TCP port 47800 and UDP port 47801.',
    },
    {
      icon: 'globe-outline',
      title: 'Pause your VPN',
      detail:
        'A VPN on either device can hide the local network. Turn it off, or allow local network access in its settings.',
    },
  ],
};

export function HelpScreen(): ReactElement {
  return (
    <Screen title="Help" onBack={navigateBack}>
      {Object.entries(TOPICS).map(([sectionTitle, topics]) => (
        <ListSection key={sectionTitle} title={sectionTitle}>
          {topics.map((topic) => (
            <ListRow key={topic.title} {...topic} iconColor="accent" />
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}
