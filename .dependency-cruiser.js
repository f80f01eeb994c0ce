// Oxlint finds cycles among files. Only this finds two folders that import each other.
export default {
  forbidden: [
    {
      name: "no-folder-cycle",
      severity: "error",
      scope: "folder",
      from: {},
      to: { circular: true },
    },
  ],
  options: {
    includeOnly: "^(apps|packages)/[^/]+/src/",
    exclude: "\\.(test|gen)\\.tsx?$",
    // Counts type-only imports too.
    tsPreCompilationDeps: true,
    tsConfig: { fileName: "tsconfig.json" },
    enhancedResolveOptions: { exportsFields: ["exports"] },
    skipAnalysisNotInRules: true,
  },
};
