/** Usage: npm run check:hrtf -- SOFA_PATH. Prints one JSON line per source count, and fails past a limit. */
import { measureAccuracy, type Accuracy } from './accuracy';
import { renderResponses } from './render-responses';
import { runSofaCommand } from './sofa-command';

const LIMITS: Accuracy = { magnitudeErrorDb: 0.6, ildErrorDb: 0.75, itdErrorMicroseconds: 10 };
const SOURCE_COUNTS = [1, 128];

runSofaCommand((measurements) => {
  for (const sourceCount of SOURCE_COUNTS) {
    const accuracy = measureAccuracy(renderResponses(measurements, sourceCount), measurements);
    console.log(JSON.stringify({ sourceCount, directionCount: measurements.length, ...accuracy }));
    for (const name of Object.keys(LIMITS) as (keyof Accuracy)[]) {
      if (!(accuracy[name] <= LIMITS[name]))
        throw new Error(`${name} ${accuracy[name]} exceeds ${LIMITS[name]}`);
    }
  }
});
