/** The files among a bundle's sources, named from the project's root, that must not ship. */
export function unshippableSources(sources: string[]) {
  return sources.filter((source) =>
    /^\/?(dev|test|bench|node_modules\/lintel-dev)\//.test(source.replace(process.cwd(), '')),
  );
}
