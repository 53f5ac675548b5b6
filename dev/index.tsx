import {createRoot} from 'react-dom/client';

import App from '../App';
import {createBrowserServices} from './browserServices';
import {DesktopPage} from './DesktopPage';
import {emulateNativePress} from './emulateNativePress';
import {emulateNativeText} from './emulateNativeText';
import {emulateWheelDrag} from './emulateWheelDrag';
import {isSwitchOn} from './switches';

const DESKTOP_QUERY = '(min-width: 760px) and (pointer: fine)';

const root = createRoot(document.getElementById('root') as HTMLElement);

if (window.matchMedia(DESKTOP_QUERY).matches) {
  root.render(<DesktopPage />);
} else {
  emulateNativePress();
  emulateWheelDrag();
  if (!isSwitchOn('plainText')) {
    emulateNativeText();
  }
  root.render(<App services={createBrowserServices()} />);
}
