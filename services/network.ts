import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

// The radio's own word is enough; by default NetInfo would also poll a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });
onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);

// iOS reports no change of network to an app in the background.
AppState.addEventListener('change', (state) => state === 'active' && void NetInfo.refresh());

export const network = onlineManager;
