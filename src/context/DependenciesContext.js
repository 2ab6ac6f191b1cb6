import createRequiredContext from './createRequiredContext.js';

/** The value is the object that the entry point passes to App; see docs/architecture.md. */
export const [DependenciesProvider, useDependencies] =
  createRequiredContext('DependenciesProvider');
