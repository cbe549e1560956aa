/* Each family has its file's PostScript name, as on the phone. */

@font-face {
  font-family: 'Inter-Bold';
  src: url('../assets/fonts/Inter-Bold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'Inter-Italic';
  src: url('../assets/fonts/Inter-Italic.ttf');
  font-weight: 100 900;
  font-style: italic;
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../assets/fonts/Inter-Medium.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'Inter-SemiBoldItalic';
  src: url('../assets/fonts/Inter-SemiBoldItalic.ttf');
  font-weight: 100 900;
  font-style: italic;
}

@font-face {
  font-family: 'JetBrainsMono-Medium';
  src: url('../assets/fonts/JetBrainsMono-Medium.ttf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
  font-weight: 100 900;
}
