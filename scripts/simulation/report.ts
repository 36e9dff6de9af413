export interface Target {
  min?: number;
  max: number;
}

export interface Figure {
  label: string;
  value: number;
  unit: 'points' | 'questions' | '%';
  target?: Target;
}

export interface FigureGroup {
  title: string;
  figures: Figure[];
}

/** Written as a negation, so that a figure that could not be measured (NaN) is a miss. */
const isMissed = ({ value, target }: Figure) =>
  target !== undefined && !(value >= (target.min ?? -Infinity) && value <= target.max);

export const countMisses = (groups: FigureGroup[]) =>
  groups.flatMap(({ figures }) => figures).filter(isMissed).length;

function formatFigure(figure: Figure) {
  const { label, value, unit, target } = figure;
  const measured = `  ${label.padEnd(34)}${value.toFixed(1).padStart(6)} ${unit}`;
  if (!target) return measured;
  const bounds =
    target.min === undefined ? `at most ${target.max}` : `${target.min} to ${target.max}`;
  const verdict = isMissed(figure) ? 'MISSED' : 'met';
  return `${measured.padEnd(54)}target ${bounds} ${unit}: ${verdict}`;
}

export const formatGroup = ({ title, figures }: FigureGroup) =>
  [title, ...figures.map(formatFigure)].join('\n');
