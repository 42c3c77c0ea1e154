/* A phone's clock and home indicator, drawn over the app to show what they would cover. */
html::before,
html::after {
  position: fixed;
  z-index: 2147483647;
  color-scheme: light dark;
  color: light-dark(#000, #fff);
  pointer-events: none;
}

html::before {
  content: '21:47';
  top: 0;
  left: calc(env(safe-area-inset-top) * 0.75);
  font:
    min(16px, env(safe-area-inset-top) * 0.6) / env(safe-area-inset-top) Inter_600SemiBold,
    sans-serif;
}

html::after {
  content: '';
  inset: auto 33% 8px;
  height: min(5px, env(safe-area-inset-bottom));
  border-radius: 3px;
  background: currentcolor;
}
