import { runCommand } from '@tune-tracker/server/cli/run-command.ts';
import { startPreview, type Preview } from '../harness/start-preview.ts';
import { dropTemplates } from '../harness/temporary-server.ts';
import { captureScene, getVariantName, type SceneVariant } from './capture-scene.ts';
import { listSceneFileNames, loadScenes } from './load-scenes.ts';
import { parseOptions, type CaptureOptions } from './parse-options.ts';
import type { NamedScene } from './scene.ts';

function reportFailure(name: string, error: unknown): void {
  console.error(`FAILED ${name}:`, error instanceof Error ? error.stack : error);
  process.exitCode = 1;
}

async function listVariants({
  sceneNamePattern,
  languages,
  widths,
}: CaptureOptions): Promise<SceneVariant[]> {
  const scenes: NamedScene[] = [];
  for (const fileName of await listSceneFileNames()) {
    try {
      scenes.push(...(await loadScenes(fileName)));
    } catch (error) {
      reportFailure(`scenes/${fileName}`, error);
    }
  }

  const selectedScenes = scenes.filter(({ name }) => sceneNamePattern.test(name));
  if (selectedScenes.length === 0) {
    const names = scenes.map(({ name }) => name).join(', ');
    throw new Error(`No scene matches only=${sceneNamePattern.source}. Scenes: ${names}`);
  }
  return selectedScenes.flatMap((scene) =>
    languages.flatMap((language) => widths.map((width) => ({ ...scene, language, width }))),
  );
}

/** Several calls can share `queue`. */
async function captureQueue(
  preview: Preview,
  queue: SceneVariant[],
  options: CaptureOptions,
): Promise<void> {
  for (let variant = queue.shift(); variant !== undefined; variant = queue.shift()) {
    try {
      await captureScene(preview, variant, options);
      console.log(`Captured ${getVariantName(variant)}`);
    } catch (error) {
      reportFailure(getVariantName(variant), error);
    }
  }
}

await runCommand(async () => {
  const options = parseOptions(process.argv.slice(2));
  const queue = await listVariants(options);

  // Lets the running scenes finish, so that their databases are dropped.
  function cancelQueue(): void {
    queue.length = 0;
    process.exitCode = 1;
  }
  process.on('SIGINT', cancelQueue).on('SIGTERM', cancelQueue);

  console.log('Bundling the preview…');
  const preview = await startPreview();
  try {
    await Promise.all(
      Array.from({ length: options.jobCount }, () => captureQueue(preview, queue, options)),
    );
  } finally {
    await preview.close();
    await dropTemplates();
  }
});
