import { renderIcons } from './icons/render';
import { renderPaintings } from './today/render';
import { renderLayers, renderMarkers, renderTiles } from './trail/render';
import type { Stage } from './trail/stage';
import { STAGES } from './trail/stages';

function parseStage(stageNumber: string): Stage {
  const stage = STAGES[Number(stageNumber) - 1];
  if (!stage)
    throw new RangeError(`Stage number must be 1 to ${STAGES.length}, got "${stageNumber}".`);
  return stage;
}

/** Usage: `npm run artwork -- [target] [stage numbers]`. Without a target, renders all in order. */
async function renderArtwork([targetName, ...stageNumbers]: string[]): Promise<void> {
  const stages = stageNumbers.length > 0 ? stageNumbers.map(parseStage) : STAGES;
  const targets = new Map<string, () => Promise<void>>([
    ['icons', renderIcons],
    ['paintings', renderPaintings],
    ['markers', renderMarkers],
    ['layers', (): Promise<void> => renderLayers(stages)],
    ['tiles', renderTiles],
  ]);
  for (const name of targetName ? [targetName] : targets.keys()) {
    const renderTarget = targets.get(name);
    if (!renderTarget)
      throw new RangeError(
        `Target must be one of ${[...targets.keys()].join(', ')}, got "${name}".`,
      );
    await renderTarget();
  }
}

renderArtwork(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
