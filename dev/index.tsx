import {createRoot} from 'react-dom/client';

import App from '../App';
import {createBrowserServices} from './browserServices';
import {DesktopPage} from './DesktopPage';
import {emulateNativeText} from './emulateNativeText';
import {suppressLongPressClick} from './suppressLongPressClick';

const DESKTOP_QUERY = '(min-width: 760px) and (pointer: fine)';

const root = createRoot(document.getElementById('root') as HTMLElement);

if (window.matchMedia(DESKTOP_QUERY).matches) {
  root.render(<DesktopPage />);
} else {
  suppressLongPressClick();
  emulateNativeText();
  root.render(<App services={createBrowserServices()} />);
}
