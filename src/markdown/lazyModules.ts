export interface LazyModule<Module> {
  load: () => Promise<Module>;
  /** Returns `undefined` until `load` has resolved. */
  getLoaded: () => Module | undefined;
}

function createLazyModule<Module>(importModule: () => Promise<Module>): LazyModule<Module> {
  let loadedModule: Module | undefined;
  return {
    load: async () => (loadedModule ??= await importModule()),
    getLoaded: () => loadedModule,
  };
}

// The grammars and MathJax are evaluated when a reply first needs them, not at launch.
export const lazyHighlighter = createLazyModule(() => import('./code/highlightCode'));
export const lazyTypesetter = createLazyModule(() => import('./math/typesetFormula'));
