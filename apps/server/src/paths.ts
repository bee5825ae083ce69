// This file and the bundles in dist/ are both one level below the package root.
export const MIGRATIONS_DIRECTORY_URL = new URL('../migrations/', import.meta.url);
