@import './fonts.css';

/* The colours of what the preview draws around the app. */
:root {
  color-scheme: light dark;
  --background: light-dark(#e7edf2, #07090b);
  --surface: light-dark(#ffffff, #151c22);
  --surface-hover: light-dark(#f4f7f9, #1f2932);
  --border: light-dark(#d9e1e7, #26313a);
  --border-strong: light-dark(#bcc8d1, #3c4954);
  --text: light-dark(#101820, #f1f5f8);
  --text-secondary: light-dark(#566673, #909ea9);
  --accent: light-dark(#0369a1, #7dd3fc);
  --on-accent: light-dark(#ffffff, #0a1117);
  --error: light-dark(#b42323, #fa8f8f);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

body {
  background: var(--background);
  -webkit-font-smoothing: antialiased;
}

.button {
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid var(--accent);
  border-radius: 10px;
  background: var(--accent);
  color: var(--on-accent);
  font: 14px 'Inter-SemiBold';
  cursor: pointer;

  &.outlined {
    border-color: var(--border-strong);
    background: none;
    color: var(--text);
  }

  &:disabled {
    opacity: 0.5;
    cursor: progress;
  }
}

.notice {
  margin: auto;
  padding: 32px;
  color: var(--text-secondary);
  font: 15px/22px 'Inter-Regular';
  text-align: center;

  h1 {
    color: var(--text);
    font: 20px 'Inter-Bold';
  }
}
