.preview-page {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: clamp(20px, 4vw, 64px);
  padding: 0 24px;
  color: var(--text);
  font: 14px/20px 'Inter-Regular';

  h1,
  h2,
  p {
    margin: 0;
  }

  p,
  small {
    color: var(--text-secondary);
  }

  [role='alert'] {
    color: var(--error);
  }
}

.phone-frame {
  position: relative;
  display: grid;
  flex: none;
  max-height: calc(100% - 44px);
  place-items: center;
  border-radius: 46px;
  background: var(--surface);

  /* The bezel covers the iframe's corners. Rounding them leaves unpainted pixels in Chromium. */
  &::after {
    content: '';
    position: absolute;
    inset: -7px;
    border: 7px solid #020304;
    border-radius: 53px;
    box-shadow:
      0 0 0 2px #3c4954,
      0 0 0 14px var(--background);
    pointer-events: none;
  }

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.panel {
  display: grid;
  flex: 0 1 380px;
  gap: 18px;
  box-sizing: border-box;
  max-height: 100%;
  padding: 20px 2px;
  overflow-y: auto;
  scrollbar-width: thin;

  header {
    display: flex;
    align-items: center;
    gap: 14px;
  }

  img {
    width: 48px;
    border: 1px solid var(--border);
    border-radius: 12px;
  }

  h1 {
    font: 20px/26px 'Inter-Bold';
    letter-spacing: -0.3px;
  }

  hgroup {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 12px;
    padding: 0 4px 6px;
    font-size: 12px;
  }

  h2 {
    flex: none;
    color: var(--accent);
    font: 11px/14px 'Inter-Bold';
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }
}

.install-actions {
  display: grid;
  grid-template-columns: 2fr 1fr;
  gap: 8px;
}

.row-group {
  display: grid;
  gap: 1px;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--border);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 14px;
  border: 0;
  outline-offset: -2px;
  background: var(--surface);
  color: inherit;
  font: 14px/20px 'Inter-Medium';
  text-align: left;
  cursor: pointer;

  &:hover {
    background: var(--surface-hover);
  }

  small {
    font: 12px/16px 'Inter-Regular';
  }

  code {
    font: 13px/20px 'JetBrainsMono-Regular';
    font-variant-ligatures: none;
    overflow-wrap: anywhere;
  }
}

.row-text {
  display: grid;
  flex: 1;
}

.row-action {
  color: var(--accent);
  font: 13px 'Inter-SemiBold';
}

.row [role='switch'] {
  appearance: none;
  width: 42px;
  margin: 0;
  padding: 2px;
  border-radius: 12px;
  background: var(--border-strong);
  cursor: inherit;
  transition: background 120ms;

  &::before {
    content: '';
    display: block;
    width: 20px;
    height: 20px;
    border-radius: 50%;
    background: white;
    transition: translate 120ms;
  }

  &:checked {
    background: var(--accent);
  }

  &:checked::before {
    translate: 18px;
  }
}
