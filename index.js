import { registerRootComponent } from 'expo';
import App from './App';
import { deviceServices } from './src/services/device';

registerRootComponent(() => <App services={deviceServices} />);
