import './components.css';

import type {PlatformComponents} from '../../../components/platform-components';
import {BrowserDatePicker} from './BrowserDatePicker';
import {BrowserGallery} from './BrowserGallery';
import {BrowserGradient} from './BrowserGradient';
import {BrowserImage} from './BrowserImage';
import {BrowserMap} from './map/BrowserMap';

export const browserComponents: PlatformComponents = {
  DatePicker: BrowserDatePicker,
  Gallery: BrowserGallery,
  Gradient: BrowserGradient,
  Image: BrowserImage,
  Map: BrowserMap,
};
