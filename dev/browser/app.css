/* A phone draws no focus outline around a text input, and its scroll bars take no space. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  color: white;
  /* Contrasts with whichever theme the app shows. */
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  inset: 16px 30px auto 44px;
  align-items: center;
  gap: 7px;
  font: 16px 'Inter-SemiBold';

  time {
    flex: 1;
  }
}

.home-indicator {
  inset: auto 0 8px;
  width: 120px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: currentColor;
}
