import './phoneDisplay.css';

import { useLayoutEffect, type ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { useStore } from 'zustand';

import { getMaxFontScale } from '../../src/components/Text';
import { typography, type TextVariant } from '../../src/theme';
import { settings } from './previewState';

// react-native-web drops maxFontSizeMultiplier, so a text's variant is recognised by its size.
const MAX_SCALE_RULES = (Object.keys(typography) as TextVariant[])
  .map((variant) => {
    const selector = `[style*='font-size: ${typography[variant].fontSize}px']`;
    return `${selector} { --max-text-scale: ${getMaxFontScale(variant)}; }`;
  })
  .join('\n');

// react-native-web resets fontScale to 1 on each resize. This listener precedes the app's.
Dimensions.addEventListener('change', () => {
  Object.assign(Dimensions.get('window'), { fontScale: settings.getState().textScale });
});

/** Imitates a phone's system bars and font size setting; see phoneDisplay.css. */
export function PhoneDisplay({ children }: { children: ReactNode }): ReactNode {
  const { textScale, hasSystemBars } = useStore(settings);

  useLayoutEffect(() => {
    const isFramed = window.parent !== window;
    document.documentElement.classList.toggle('system-bars', hasSystemBars || isFramed);
  }, [hasSystemBars]);

  useLayoutEffect(() => {
    document.documentElement.classList.toggle('scaled-text', textScale !== 1);
    document.documentElement.style.setProperty('--text-scale', String(textScale));
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, [textScale]);

  return (
    <>
      <style>{MAX_SCALE_RULES}</style>
      {children}
    </>
  );
}
