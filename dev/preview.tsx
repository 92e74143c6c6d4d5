import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App';
import { browserDevice } from './standIns/browserDevice';
import { startMessageBanners } from './standIns/messageBanners';

// Hides inactive tabs, as on a phone.
enableScreens();
startMessageBanners(browserDevice.apiUrl);
registerRootComponent(() => <App device={browserDevice} />);
