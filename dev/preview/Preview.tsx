import './desktop.css';

import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { App } from '../../src/App';
import { ControlPanel } from './ControlPanel';
import { createPreviewServices } from './createPreviewServices';
import { PhoneDisplay } from './PhoneDisplay';

const MIN_DESKTOP_WIDTH = 800;

/**
 * In a wide window the page loads itself again in a phone-sized iframe, so that modals and
 * `useWindowDimensions` refer to the frame.
 */
export function Preview(): ReactNode {
  const [services] = useState(createPreviewServices);
  const { width } = useWindowDimensions();

  if (width < MIN_DESKTOP_WIDTH) {
    return (
      <PhoneDisplay>
        <App services={services} />
      </PhoneDisplay>
    );
  }
  return (
    <div className="desktop">
      <iframe title="Cartlight" src={location.pathname} />
      <ControlPanel billing={services.billing} />
    </div>
  );
}
