/** The phone that the preview and the tests simulate, in density-independent pixels. */
export const phoneSize = { width: 390, height: 844 };

export const phoneInsets = { top: 47, right: 0, bottom: 34, left: 0 };
