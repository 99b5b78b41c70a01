import { createRoot } from 'react-dom/client';
import App from '../App';
import { browserServices } from './browserServices';
import { controls, useControls } from './controls';
import { Panel } from './Panel';
import { scaleText } from './textScale';
import { Tray } from './Tray';

function applyControls(): void {
  scaleText(parseFloat(controls().textScale) / 100);
  document.documentElement.lang = browserServices.language();
}

applyControls();
useControls.subscribe(() => {
  applyControls();
  // On a phone these are changed elsewhere, and the app then returns to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
});

createRoot(document.getElementById('phone')!).render(<App services={browserServices} />);
createRoot(document.getElementById('tools')!).render(
  <>
    <Panel />
    <Tray />
  </>,
);
