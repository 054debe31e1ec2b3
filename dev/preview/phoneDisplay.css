* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A covered stack screen keeps its size, as on a phone. At size zero FlashList mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab only lies behind the active one, where tests would count it as visible. */
[aria-hidden='true'][style*='z-index: -1'] {
  visibility: hidden;
}

.system-bars {
  --inset-top: 50px;
  --inset-bottom: 28px;

  /* A small phone has a low status bar and no home indicator. */
  @media (max-height: 600px) {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
.system-bars [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.system-bars::before,
.system-bars::after,
.system-bars body::after {
  position: fixed;
  z-index: 100000;
  color: #e6e6e6;
  mix-blend-mode: difference;
  pointer-events: none;
}

.system-bars::before {
  content: '9:41';
  top: 0;
  left: 8%;
  font: 600 15px / var(--inset-top) 'Segoe UI';
}

/* Signal, Wi-Fi and battery glyphs. */
.system-bars::after {
  content: '\f08be\f05a9\f0079';
  top: 0;
  right: 7%;
  font: 16px / var(--inset-top) MaterialDesignIcons;
  letter-spacing: 2px;
}

.system-bars body::after {
  content: '';
  bottom: calc(var(--inset-bottom) - 20px);
  left: 33%;
  width: 34%;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

/* An outermost <Text> has dir="auto". Icons ignore the font size setting. */
.scaled-text [dir='auto']:not(input, textarea, [style*='MaterialDesignIcons']) {
  zoom: min(var(--text-scale), var(--max-text-scale, 2));
}

/* Zoom would also scale a field's padding and height. 0.54 is the x-height of Inter. */
.scaled-text :is(input, textarea) {
  font-size-adjust: calc(0.54 * min(var(--text-scale), var(--max-text-scale, 2)));
}
