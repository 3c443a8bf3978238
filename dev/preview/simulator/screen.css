:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --keyboard-height: 300px;
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
}

/* Phones of this height have a home button and no notch. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-indicator {
    display: none;
  }
}

* {
  scrollbar-width: none;
}

body {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: clip;
}

/* A phone draws no focus ring around a text field. `:where` lets the app's own outline apply. */
:where(input, textarea) {
  outline: none;
}

/* SafeAreaProvider measures this element, and a page cannot set env() itself. */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* Layout containment makes the body the containing block of modals, so that they shrink too. */
body:has(.keyboard) {
  height: calc(100% - var(--keyboard-height));
  contain: layout;
}

.status-bar,
.home-indicator,
.keyboard {
  position: fixed;
  z-index: 100000;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  padding: 0 28px 0 40px;
  color: white;
  font: 16px Figtree-SemiBold;
  pointer-events: none;
}

.status-bar::before {
  content: '9:41';
  flex: 1;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  backdrop-filter: grayscale(1) invert(1) contrast(10);
  pointer-events: none;
}

.keyboard {
  inset: 100% 0 auto;
  display: grid;
  place-content: center;
  height: var(--keyboard-height);
  background: light-dark(#d1d5db, #2b2f33);
  font: 16px Figtree-SemiBold;
}

.keyboard::before {
  content: 'Keyboard';
}
