// Prints the sizes of an `expo export --source-maps` directory, and fails if a bundle holds code that must not ship.
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

// Source paths start at the repository's root.
const FORBIDDEN_SOURCES = [
  /^\/(dev|e2e|benchmarks|mobile\/tests)\//,
  /\/node_modules\/(react-dom|react-native-web)\//,
  // The glyph map and font of any icon set other than Ionicons.
  /\/node_modules\/@expo\/vector-icons\/.*\/(glyphmaps|Fonts)\/(?!Ionicons\.)/,
];
const ENTRY_SOURCE = "/mobile/index.tsx";

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const [exportDirectory] = process.argv.slice(2);

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(exportDirectory, filePath), "utf8"));
}

function formatTotalSize(filePaths: string[]): string {
  const sizesBytes = [...new Set(filePaths)].map((filePath) => statSync(path.join(exportDirectory, filePath)).size);
  return `${(sizesBytes.reduce((sum, sizeBytes) => sum + sizeBytes, 0) / 1e6).toFixed(2)} MB`;
}

for (const [platform, { bundle, assets }] of Object.entries(readJson<ExportMetadata>("metadata.json").fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`the source map of ${bundle} does not list ${ENTRY_SOURCE}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCES.some((pattern) => pattern.test(source)));
  if (forbiddenSources.length > 0) throw new Error(`${bundle} contains ${forbiddenSources.join(", ")}`);
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: bundle ${formatTotalSize([bundle])}, ${sources.length} modules, assets ${assetSize}`);
}
